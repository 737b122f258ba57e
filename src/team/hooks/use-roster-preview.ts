import { useMemo, useState } from 'react';

import { findDuplicate, formatDuplicate } from '../duplicates';
import { parseRoster } from '../parse-roster';
import type { AmbiguousRowMode, RosterError, RosterPlayer } from '../roster/types';
import { getActivePlayers, type Player, type Team } from '../team';

export type PreviewRow = { player: RosterPlayer; note?: string; isSelected: boolean };

type RosterPreview = {
  rows: PreviewRow[];
  errors: RosterError[];
  hasAmbiguousRows: boolean;
  ambiguousRowMode: AmbiguousRowMode;
  selectAmbiguousRowMode: (mode: AmbiguousRowMode) => void;
  toggleRow: (rowIndex: number) => void;
  setAllSelected: (isSelected: boolean) => void;
};

/** A player who is already in the squad starts unticked, so an updated list adds only new names. */
function createRows(players: readonly RosterPlayer[], squad: readonly Player[]): PreviewRow[] {
  return players.map((player, index) => {
    const squadDuplicate = findDuplicate(player, squad);
    if (squadDuplicate?.field === 'name') {
      return { player, note: 'Already in the squad', isSelected: false };
    }
    const duplicate = findDuplicate(player, players.slice(0, index)) ?? squadDuplicate;
    return { player, note: duplicate && formatDuplicate(duplicate), isSelected: true };
  });
}

function detectAmbiguousRows(text: string): boolean {
  return parseRoster(text, 'firstCell').players.length > parseRoster(text).players.length;
}

export function useRosterPreview(text: string, team: Team): RosterPreview {
  const [ambiguousRowMode, setAmbiguousRowMode] = useState<AmbiguousRowMode>('report');
  const [roster, setRoster] = useState(() => parseRoster(text));
  const [rows, setRows] = useState(() => createRows(roster.players, getActivePlayers(team)));
  const hasAmbiguousRows = useMemo(() => detectAmbiguousRows(text), [text]);

  function selectAmbiguousRowMode(mode: AmbiguousRowMode): void {
    const nextRoster = parseRoster(text, mode);
    setAmbiguousRowMode(mode);
    setRoster(nextRoster);
    setRows(createRows(nextRoster.players, getActivePlayers(team)));
  }

  function toggleRow(rowIndex: number): void {
    setRows(
      rows.map((row, index) =>
        index === rowIndex ? { ...row, isSelected: !row.isSelected } : row,
      ),
    );
  }

  function setAllSelected(isSelected: boolean): void {
    setRows(rows.map((row) => ({ ...row, isSelected })));
  }

  return {
    rows,
    errors: roster.errors,
    hasAmbiguousRows,
    ambiguousRowMode,
    selectAmbiguousRowMode,
    toggleRow,
    setAllSelected,
  };
}
