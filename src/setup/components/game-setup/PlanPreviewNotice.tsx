import type { ReactElement } from 'react';

import type { PlanDescription } from '@/components/plan';
import { Notice } from '@/components/ui';
import type { GameConfig } from '@/game-state';

import { isMissingBreaks } from '../../config/config-errors';
import { MAX_AVAILABLE_PLAYER_COUNT, type LineupError } from '../../lineup/issues';

const REMEDY_BY_LINEUP_ERROR: Record<LineupError['type'], string> = {
  nobodyAvailable: 'Choose who is here in the next step.',
  tooManyPlayers: `Choose up to ${MAX_AVAILABLE_PLAYER_COUNT} players in the next step.`,
  fieldNotFull: 'Fill the field in the next step.',
  noRotatingFieldPlayer: 'Everyone on the field stays on. Put more players on the field.',
};

type Props = {
  config: GameConfig;
  lineupError: LineupError | undefined;
  description: PlanDescription | undefined;
};

export function PlanPreviewNotice({ config, lineupError, description }: Props): ReactElement {
  if (isMissingBreaks(config)) {
    return (
      <Notice
        tone="danger"
        title="This game has no breaks"
        message="Choose Half or Quarters above, or another way to rotate."
      />
    );
  }
  if (lineupError) {
    return (
      <Notice
        tone="warning"
        title="No plan yet"
        message={REMEDY_BY_LINEUP_ERROR[lineupError.type]}
      />
    );
  }
  if (!description) {
    return (
      <Notice tone="neutral" icon="time" title="Planning…" message="Sharing out the minutes" />
    );
  }

  const { fairness, tone, scheduleText, resultText } = description;
  const message =
    fairness === 'bestPossible' ? `${resultText}, the fairest possible split` : resultText;
  return <Notice tone={tone} title={scheduleText} message={message} />;
}
