import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import {
  CardSegment,
  CONTENT_COLUMN_CLASS,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { formatCount } from '@/lib';

import { AmbiguousRowQuestion } from './AmbiguousRowQuestion';
import { RosterErrorList } from './RosterErrorList';
import { RosterPreviewFooter } from './RosterPreviewFooter';
import { RosterPreviewRow } from './RosterPreviewRow';
import type { RosterPreview } from '../../hooks/use-roster-preview';
import type { ParsedPlayer } from '../../roster/types';
import type { Team } from '../../team';

type Props = {
  team: Team;
  preview: RosterPreview;
  sheet: ReactNode;
  onEdit: () => void;
  onAdd: (players: ParsedPlayer[]) => void;
};

export function RosterPreviewView({ team, preview, sheet, onEdit, onAdd }: Props): ReactElement {
  const { rows, errors, ambiguousRowErrors } = preview;
  const hasAmbiguousRows = ambiguousRowErrors.length > 0;
  const selectedPlayers = rows.filter((row) => row.isSelected).map((row) => row.player);
  const areAllSelected = selectedPlayers.length === rows.length;

  const listHeader = (
    <>
      {hasAmbiguousRows && (
        <AmbiguousRowQuestion
          errors={ambiguousRowErrors}
          value={preview.ambiguousRowMode}
          onChange={preview.setAmbiguousRowMode}
        />
      )}
      {errors.length > 0 && <RosterErrorList errors={errors} />}
      {rows.length > 0 && (
        <SectionHeader
          title={`${formatCount(rows.length, 'player')} found`}
          action={{
            label: areAllSelected ? 'Untick all' : 'Tick all',
            onPress: () => preview.setRowsSelected(rows, !areAllSelected),
          }}
        />
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="search"
      title="No players found"
      message="Edit the list so that each line has a name, like “Ava 4”."
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Check the list" subtitle={team.name} />}
      scrollable={false}
      footer={
        <RosterPreviewFooter
          team={team}
          selectedCount={selectedPlayers.length}
          hasUnresolvedRows={hasAmbiguousRows && preview.ambiguousRowMode === 'report'}
          onEdit={onEdit}
          onAdd={() => onAdd(selectedPlayers)}
        />
      }
      sheet={sheet}
    >
      <FlatList
        data={rows}
        initialNumToRender={12}
        contentContainerClassName={`${CONTENT_COLUMN_CLASS} grow pb-5`}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={hasAmbiguousRows ? null : emptyState}
        renderItem={({ item: row, index }) => (
          <CardSegment index={index} count={rows.length}>
            <RosterPreviewRow
              row={row}
              onToggle={() => preview.setRowsSelected([row], !row.isSelected)}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
