export type CueType = 'warning' | 'due' | 'periodEnd' | 'breakEnd';

export type AudioService = {
  /** Loads the sounds and the speech engine, so that the first cue is not late. */
  prepareCues(): Promise<void>;
  /**
   * Plays the sound of type, then says speech. A warning interrupts earlier speech. The speech of
   * another cue is queued, so that a short lead time does not cut off the names.
   */
  playCue(type: CueType, speech: string): Promise<void>;
  stopCues(): Promise<void>;
};
