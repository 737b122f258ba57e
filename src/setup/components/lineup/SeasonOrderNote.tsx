import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, TextButton } from '@/components/ui';

import { benchPlannedKeeper } from '../../lineup/keepers';
import { applyRosterOrder } from '../../lineup/roster-order';
import type { GameDraft } from '../../use-game-draft';

type Props = { draft: GameDraft };

/** Explains the proposed starters, or offers to return to them. */
export function SeasonOrderNote({ draft }: Props): ReactElement {
  const { config, lineup, roster, setLineup } = draft;
  const proposal = benchPlannedKeeper(applyRosterOrder(lineup, roster), config);
  const followsProposal = proposal.field.every((player) => lineup.field.includes(player));

  return (
    <View className="-mb-1 mt-1.5 min-h-11 flex-row items-center gap-2.5 px-3">
      <Icon name="sparkles" color="brand" />
      <AppText variant="caption" color="secondary" className="flex-1">
        {followsProposal
          ? 'Last game’s bench starts, then anyone behind on minutes this season.'
          : 'You’ve picked your own starters.'}
      </AppText>
      {!followsProposal && (
        <TextButton
          label="Use season order"
          variant="captionStrong"
          onPress={() => setLineup(proposal)}
        />
      )}
    </View>
  );
}
