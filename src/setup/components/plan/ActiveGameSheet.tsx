import type { ReactElement } from 'react';

import { AppText, Button, Sheet } from '@/components/ui';
import { hasKickedOff, type Game } from '@/game-state';

type SheetText = { title: string; message: string; openLabel: string; replaceLabel: string };

function getSheetText(game: Game): SheetText {
  if (game.state === 'finished') {
    return {
      title: 'Your last game isn’t saved',
      message: `Save the ${game.teamName} game from its summary, or its minutes won’t count for the season.`,
      openLabel: 'Open the summary',
      replaceLabel: 'Discard it and start this one',
    };
  }
  if (hasKickedOff(game)) {
    return {
      title: 'A game is still going',
      message: `One game runs at a time. End the ${game.teamName} game first to keep its minutes.`,
      openLabel: 'Back to that game',
      replaceLabel: 'Discard it and start this one',
    };
  }
  return {
    title: 'Replace the waiting game?',
    message: `The ${game.teamName} game that you set up earlier hasn’t started, so no minutes are lost.`,
    openLabel: 'Back to that game',
    replaceLabel: 'Use this plan instead',
  };
}

type Props = { activeGame: Game; onOpen: () => void; onReplace: () => void; onClose: () => void };

/** Asks before a new game replaces the active one. */
export function ActiveGameSheet({ activeGame, onOpen, onReplace, onClose }: Props): ReactElement {
  const { title, message, openLabel, replaceLabel } = getSheetText(activeGame);
  const losesMinutes = hasKickedOff(activeGame);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        // The harmless button is last, where the second tap of a double tap on "Start game" lands.
        <>
          <Button
            label={replaceLabel}
            variant={losesMinutes ? 'danger' : 'primary'}
            onPress={onReplace}
          />
          <Button
            label={openLabel}
            variant={losesMinutes ? 'primary' : 'secondary'}
            onPress={onOpen}
          />
        </>
      }
    >
      <AppText color="secondary">{message}</AppText>
    </Sheet>
  );
}
