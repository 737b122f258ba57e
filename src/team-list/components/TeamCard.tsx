import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, Card, Icon } from '@/components/ui';
import { FREE_GAME_LIMIT_TEXT, type LimitResult } from '@/subscription';
import { formatTeamSubtitle, getActivePlayers, getSport, type Team } from '@/team';

import { useGameStatus } from '../use-game-status';
import { useTeamNavigation } from '../use-team-navigation';
import { TeamRow } from './TeamRow';

type Props = {
  team: Team;
  limit: LimitResult;
  isEditing: boolean;
  onDeletePress: (team: Team) => void;
};

/** Memoized, because each edit in Game setup saves one team while the list stays mounted below. */
export const TeamCard = memo(function TeamCard({
  team,
  limit,
  isEditing,
  onDeletePress,
}: Props): ReactElement {
  const { openTeam, openNextGame, unlockTeam } = useTeamNavigation();
  const gameStatus = useGameStatus(team.id);
  const playerCount = getActivePlayers(team).length;
  const isReadOnly = limit === 'readOnlyTeam';

  function renderButton(): ReactElement | undefined {
    if (isEditing) {
      return (
        <Button
          label="Delete"
          accessibilityLabel={`Delete ${team.name}`}
          variant="danger"
          size="small"
          onPress={() => onDeletePress(team)}
        />
      );
    }
    if (gameStatus) return undefined;
    if (isReadOnly) {
      return (
        <Button
          label="Unlock"
          accessibilityLabel={`Unlock ${team.name}`}
          variant="secondary"
          size="small"
          onPress={() => unlockTeam(team)}
        />
      );
    }
    if (playerCount === 0) return undefined;
    return (
      <Button
        label="Play"
        accessibilityLabel={`Play ${team.name}`}
        icon="play"
        size="small"
        onPress={() => openNextGame(team)}
      />
    );
  }

  return (
    <Card className="mb-2.5">
      <TeamRow
        name={team.name}
        subtitle={formatTeamSubtitle(team)}
        icon={getSport(team.sport).icon}
        gameStatus={gameStatus}
        onPress={() => openTeam(team)}
        button={renderButton()}
      />
      {limit !== undefined && (
        <View className="flex-row items-center gap-2 bg-warning-tint px-4 py-2">
          <Icon name={isReadOnly ? 'lock-closed' : 'people'} size={15} color="warning" />
          <AppText variant="captionStrong" color="warning" className="flex-1">
            {isReadOnly ? 'Read-only without Pro' : FREE_GAME_LIMIT_TEXT}
          </AppText>
        </View>
      )}
    </Card>
  );
});
