export type ShareService = {
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
};
