/** nonRotating is set only with the markKeeper option. */
export type ParsedPlayer = { name: string; number?: number; nonRotating?: boolean };

/** lineNumber starts at 1 and counts blank lines. */
export type RosterError = { lineNumber: number; message: string };

export type ParsedRoster = { players: ParsedPlayer[]; errors: RosterError[] };

export type RosterLine = {
  lineNumber: number;
  /** Normalized, and without its list marker. */
  text: string;
  /** For example "1." or "•". Empty if the line has none. */
  listMarker: string;
  followsBlankLine: boolean;
  /** The label of the section that contains the line. */
  heading?: string;
};

export type Entry =
  { type: 'player'; player: ParsedPlayer; isKeeper: boolean } | { type: 'error'; message: string };

/** How to read a row such as "Ava, Smith", which may be one player or two. */
export type AmbiguousRowMode = 'report' | 'join' | 'joinReversed' | 'split' | 'firstCell';
