export type KeepAwakeService = {
  setKeepAwake(isEnabled: boolean): Promise<void>;
};
