export type ConnectivityService = {
  /** Resolves to true only when the system reports a connection with internet access. */
  isOnline(): Promise<boolean>;
};
