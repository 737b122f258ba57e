import type { GameSummary } from '@/game-state';

const OPTIONS_BY_FORMAT = {
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats the time of kick-off in the phone's locale and time zone. */
export function formatGameDate(
  { startedAt }: Pick<GameSummary, 'startedAt'>,
  format: keyof typeof OPTIONS_BY_FORMAT,
): string {
  return new Intl.DateTimeFormat(undefined, OPTIONS_BY_FORMAT[format]).format(new Date(startedAt));
}
