/** 'requestable': not granted, and the system prompt can still be shown. */
export type AlertPermission = 'granted' | 'requestable' | 'denied';

export type AlertContent = { title: string; body: string; vibration: boolean };

/** Local notifications. They are presented only while the app is in the background. */
export type AlertScheduler = {
  getPermission(): Promise<AlertPermission>;
  /** Shows the system prompt and resolves to the permission after it. */
  requestPermission(): Promise<AlertPermission>;
  /** Replaces a pending alert that has the same id. atEpochMs must be in the future. */
  schedule(
    id: string,
    atEpochMs: number,
    sound: boolean,
    content: AlertContent,
  ): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  /** Cancels every pending alert and removes the delivered ones from the lock screen. */
  cancelAll(): Promise<void>;
  /** Calls listener when the user taps an alert. Returns a function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
};
