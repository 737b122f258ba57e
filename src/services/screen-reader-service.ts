import type { HostInstance } from 'react-native';

export type ScreenReaderService = {
  /** Moves the focus of VoiceOver or TalkBack to view. */
  focusView(view: HostInstance): void;
};
