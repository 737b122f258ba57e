export type RosterPlayer = { name: string; number?: number };

/** lineNumber starts at 1 and counts blank lines. */
export type RosterError = { lineNumber: number; message: string };

export type ParsedRoster = { players: RosterPlayer[]; errors: RosterError[] };

export type RosterLine = {
  lineNumber: number;
  /** Normalized, and without its list marker. */
  text: string;
  hasListMarker: boolean;
};

export type Entry = { type: 'player'; player: RosterPlayer } | { type: 'error'; message: string };

/** How to read a row such as "Ava, Smith", which may be one player or two. */
export type AmbiguousRowMode = 'report' | 'join' | 'split' | 'firstCell';
