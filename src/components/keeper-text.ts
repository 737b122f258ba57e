import { createContext, useContext } from 'react';

/** The words for a non-rotating field player in a sport with a keeper. */
export const KEEPER_TEXT = {
  positionLabel: 'In goal',
  positionPhrase: 'in goal',
  summaryRemark: 'keeper',
  secondHalfTitle: 'Second-half keeper',
  swapLabel: 'Swap the keeper',
  chooseLabel: 'Choose a new keeper',
  chooseQuestion: 'Who goes in goal?',
  chooseInstruction: 'Tap the new keeper.',
  assignLabel: 'Put in goal',
  formatAssignLabel: (name: string): string => `Put ${name} in goal`,
};

/** The same words for a sport without a keeper, such as basketball. */
export const LOCKED_PLAYER_TEXT: KeeperText = {
  positionLabel: 'Stays on',
  positionPhrase: 'locked on',
  summaryRemark: 'stayed on',
  secondHalfTitle: 'Who stays on next half',
  swapLabel: 'Change who stays on',
  chooseLabel: 'Choose a player',
  chooseQuestion: 'Who stays on instead?',
  chooseInstruction: 'Tap a player.',
  assignLabel: 'Lock on',
  formatAssignLabel: (name) => `Lock ${name} on`,
};

export type KeeperText = typeof KEEPER_TEXT;

/** A game does not store its sport, so the shell supplies the words from the game's team. */
export const KeeperTextContext = createContext(KEEPER_TEXT);

export function useKeeperText(): KeeperText {
  return useContext(KeeperTextContext);
}
