import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard, ListRow, SectionHeader, Shirt, SwitchRow } from '@/components/ui';
import type { GameConfig } from '@/game-state';

import type { KeeperRole } from './KeeperChoiceSheet';
import { getKeeper, getPlannedKeeper } from '../../lineup/keepers';
import type { DraftPlayer, StartingLineup } from '../../lineup/lineup';

type KeeperRowProps = {
  title: string;
  player: DraftPlayer | undefined;
  emptyText: string;
  onPress: () => void;
};

function KeeperRow({ title, player, emptyText, onPress }: KeeperRowProps): ReactElement {
  const valueText = player?.name ?? emptyText;
  return (
    <ListRow
      title={title}
      subtitle={valueText}
      trailing={player && <Shirt player={player} variant="keeper" />}
      accessibilityLabel={`${title}, ${valueText}`}
      onPress={onPress}
    />
  );
}

type Props = {
  lineup: StartingLineup;
  config: GameConfig;
  onChangeConfig: (changes: Partial<GameConfig>) => void;
  onChooseKeeper: (keeperRole: KeeperRole) => void;
};

export function KeeperCard({
  lineup,
  config,
  onChangeConfig,
  onChooseKeeper,
}: Props): ReactElement {
  const keeper = getKeeper(lineup);
  return (
    <View>
      <SectionHeader title="Keeper" detail="Optional" />
      <ListCard>
        <KeeperRow
          title="In goal"
          player={keeper}
          emptyText="Everyone rotates"
          onPress={() => onChooseKeeper('keeper')}
        />
        {keeper && config.breaks !== 'none' && (
          <KeeperRow
            title="Second-half keeper"
            player={getPlannedKeeper(lineup)}
            emptyText="Decide at half time"
            onPress={() => onChooseKeeper('plannedKeeper')}
          />
        )}
        {keeper && (
          <SwitchRow
            title="Time in goal counts"
            subtitle={
              config.countsGoalTime
                ? 'A half in goal is part of a player’s share'
                : 'Keepers get an equal share of their other half'
            }
            value={config.countsGoalTime}
            onChange={(countsGoalTime) => onChangeConfig({ countsGoalTime })}
          />
        )}
      </ListCard>
    </View>
  );
}
