import type { IconName } from '@/components/ui';
import type { GameConfig } from '@/game-state';
import { SEC_PER_MINUTE } from '@/lib';

/** Starting values for Game setup. onFieldCount includes the keeper. */
export type GameFormat = Pick<GameConfig, 'onFieldCount' | 'breaks' | 'lengthSec'>;

type Sport = {
  label: string;
  icon: IconName;
  /** Whether some format of the sport has a goalkeeper. */
  hasKeeper: boolean;
  /** In ascending order of onFieldCount. */
  formats: readonly GameFormat[];
};

function createHalvesFormat(onFieldCount: number, halfMinutes: number): GameFormat {
  return { onFieldCount, breaks: 'half', lengthSec: 2 * halfMinutes * SEC_PER_MINUTE };
}

function createQuartersFormat(onFieldCount: number, quarterMinutes: number): GameFormat {
  return { onFieldCount, breaks: 'quarters', lengthSec: 4 * quarterMinutes * SEC_PER_MINUTE };
}

export const SPORTS: readonly Sport[] = [
  {
    label: 'Soccer',
    icon: 'football',
    hasKeeper: true,
    formats: [
      createQuartersFormat(4, 10),
      createHalvesFormat(5, 20),
      createHalvesFormat(7, 25),
      createHalvesFormat(9, 30),
      createHalvesFormat(11, 35),
    ],
  },
  {
    label: 'Futsal',
    icon: 'football-outline',
    hasKeeper: true,
    formats: [createHalvesFormat(5, 20)],
  },
  {
    label: 'Basketball',
    icon: 'basketball',
    hasKeeper: false,
    formats: [createQuartersFormat(5, 8), createQuartersFormat(5, 10), createHalvesFormat(5, 20)],
  },
  {
    label: 'Netball',
    icon: 'basketball-outline',
    hasKeeper: false,
    formats: [createQuartersFormat(7, 8), createQuartersFormat(7, 10), createQuartersFormat(7, 15)],
  },
  {
    label: 'Field hockey',
    icon: 'baseball',
    hasKeeper: true,
    formats: [createQuartersFormat(11, 15), createHalvesFormat(11, 35)],
  },
  {
    label: 'Touch football',
    icon: 'hand-left',
    hasKeeper: false,
    formats: [createHalvesFormat(6, 20)],
  },
  {
    label: 'Tag rugby',
    icon: 'american-football-outline',
    hasKeeper: false,
    formats: [createHalvesFormat(4, 10)],
  },
  {
    label: 'Australian rules',
    icon: 'american-football',
    hasKeeper: false,
    formats: [createQuartersFormat(12, 10), createQuartersFormat(15, 15)],
  },
  {
    label: 'Handball',
    icon: 'hand-right',
    hasKeeper: true,
    formats: [createHalvesFormat(7, 20), createHalvesFormat(7, 25), createHalvesFormat(7, 30)],
  },
  {
    label: 'Water polo',
    icon: 'water',
    hasKeeper: true,
    formats: [createQuartersFormat(7, 6), createQuartersFormat(7, 8)],
  },
  {
    label: 'Lacrosse',
    icon: 'tennisball',
    hasKeeper: true,
    formats: [createQuartersFormat(7, 10), createQuartersFormat(12, 12)],
  },
  { label: 'Flag football', icon: 'flag', hasKeeper: false, formats: [createHalvesFormat(5, 20)] },
];

export function findSport(label: string): Sport | undefined {
  return SPORTS.find((sport) => sport.label.toLowerCase() === label.toLowerCase());
}

/** A label that the user typed has no presets and may have a keeper. */
export function getSport(label: string): Sport {
  return findSport(label) ?? { label, icon: 'shirt', hasKeeper: true, formats: [] };
}
