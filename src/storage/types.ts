import type { ZodType } from 'zod';

export type StoredValue<Value> = {
  key: string;
  /** Names the value in a message to the user, for example "your teams". */
  label: string;
  schema: ZodType<Value>;
};

export type ReadFault = {
  key: string;
  label: string;
  /**
   * corrupt: the text was moved to a backup key, and the key is writable again.
   * readFailed, newerVersion: the text stays under its key, which is not writable.
   */
  type: 'corrupt' | 'readFailed' | 'newerVersion';
};
