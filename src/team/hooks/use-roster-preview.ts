import { useMemo, useState } from 'react';

import { findDuplicate, formatDuplicate } from '../duplicates';
import { parseRoster } from '../parse-roster';
import { isAmbiguousRowError } from '../roster/errors';
import type { AmbiguousRowMode, RosterError, ParsedPlayer } from '../roster/types';
import { getSport } from '../sports';
import { getActivePlayers, type Player, type Team } from '../team';

export type PreviewRow = {
  /** Identifies the player across edits of the text. */
  key: string;
  player: ParsedPlayer;
  note?: string;
  isSelected: boolean;
};

export type RosterPreview = {
  rows: PreviewRow[];
  /** Excludes ambiguous rows, for which the preview asks a question instead. */
  errors: RosterError[];
  ambiguousRowErrors: RosterError[];
  ambiguousRowMode: AmbiguousRowMode;
  setAmbiguousRowMode: (mode: AmbiguousRowMode) => void;
  setRowsSelected: (rows: readonly PreviewRow[], isSelected: boolean) => void;
};

/** A player who is already in the squad starts unticked, so an updated list adds only new names. */
function createRows(players: readonly ParsedPlayer[], squad: readonly Player[]): PreviewRow[] {
  return players.map((player, index) => {
    const earlierPlayers = players.slice(0, index);
    const sameNameCount = earlierPlayers.filter(({ name }) => name === player.name).length;
    const key = `${sameNameCount}:${player.name}`;

    const squadDuplicate = findDuplicate(player, squad);
    if (squadDuplicate?.field === 'name') {
      return { key, player, note: 'Already in the squad', isSelected: false };
    }
    const duplicate = findDuplicate(player, earlierPlayers) ?? squadDuplicate;
    return { key, player, note: duplicate && formatDuplicate(duplicate), isSelected: true };
  });
}

/** A netball "GK" rotates like any other position, and a squad needs only one keeper. */
function needsKeeper(team: Team): boolean {
  const hasKeeper = getActivePlayers(team).some((player) => player.nonRotating);
  return getSport(team.sport).hasKeeper && !hasKeeper;
}

/** The user's choices are kept when text changes. */
export function useRosterPreview(text: string, team: Team): RosterPreview {
  const [ambiguousRowMode, setAmbiguousRowMode] = useState<AmbiguousRowMode>('report');
  const [selectionByKey, setSelectionByKey] = useState<Record<string, boolean>>({});

  const { defaultRows, errors, ambiguousRowErrors } = useMemo(() => {
    const markKeeper = needsKeeper(team);
    const unresolvedRoster = parseRoster(text, { markKeeper });
    const roster =
      ambiguousRowMode === 'report'
        ? unresolvedRoster
        : parseRoster(text, { markKeeper, ambiguousRowMode });
    return {
      defaultRows: createRows(roster.players, getActivePlayers(team)),
      errors: roster.errors.filter((error) => !isAmbiguousRowError(error)),
      ambiguousRowErrors: unresolvedRoster.errors.filter(isAmbiguousRowError),
    };
  }, [text, team, ambiguousRowMode]);

  function setRowsSelected(changedRows: readonly PreviewRow[], isSelected: boolean): void {
    const changes = Object.fromEntries(changedRows.map(({ key }) => [key, isSelected]));
    setSelectionByKey((selection) => ({ ...selection, ...changes }));
  }

  const rows = defaultRows.map((row) => ({
    ...row,
    isSelected: selectionByKey[row.key] ?? row.isSelected,
  }));
  return {
    rows,
    errors,
    ambiguousRowErrors,
    ambiguousRowMode,
    setAmbiguousRowMode,
    setRowsSelected,
  };
}
