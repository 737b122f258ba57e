import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Shirt, type IconName } from '@/components/ui';
import type { PaywallTrigger } from '@/navigation';

import { FREE_PLAYER_LIMIT } from '../limits';

const FREE_SHIRT_NUMBERS = Array.from({ length: FREE_PLAYER_LIMIT }, (_, index) => index + 1);

const PITCH_POSITIONS = [
  { left: 7, top: 19 },
  { left: 42, top: 3 },
  { left: 42, top: 35 },
  { left: 120, top: 3 },
  { left: 120, top: 35 },
  { left: 155, top: 19 },
];

type NumberedShirtProps = { number: number; size: number };

/** White within the free limit and gold beyond it. */
function NumberedShirt({ number, size }: NumberedShirtProps): ReactElement {
  const variant = number > FREE_PLAYER_LIMIT ? 'keeper' : 'white';
  return <Shirt player={{ name: '', number }} variant={variant} size={size} />;
}

const STYLE_BY_TILE_VARIANT = {
  free: {
    className: 'h-[52px] w-[52px] rounded-tile bg-on-scoreboard',
    size: 28,
    color: 'on-accent',
  },
  locked: {
    className:
      'h-[52px] w-[52px] rounded-tile border border-scoreboard-border bg-scoreboard-control',
    size: 26,
    color: 'on-scoreboard-secondary',
  },
  pro: { className: 'h-[72px] w-[72px] rounded-card bg-accent', size: 40, color: 'on-accent' },
} as const;

type TileProps = { icon: IconName; variant: keyof typeof STYLE_BY_TILE_VARIANT };

function Tile({ icon, variant }: TileProps): ReactElement {
  const { className, size, color } = STYLE_BY_TILE_VARIANT[variant];
  return (
    <View className={`items-center justify-center ${className}`}>
      <Icon name={icon} size={size} color={color} />
    </View>
  );
}

function SquadArtwork(): ReactElement {
  return (
    <View className="max-w-[336px] flex-row items-end justify-between sm:gap-1">
      {FREE_SHIRT_NUMBERS.map((number) => (
        <View key={number} className="pb-0.5">
          <NumberedShirt number={number} size={39} />
        </View>
      ))}
      <NumberedShirt number={FREE_PLAYER_LIMIT + 1} size={72} />
    </View>
  );
}

function TeamsArtwork(): ReactElement {
  return (
    <View className="flex-row items-end gap-2.5">
      <Tile icon="football" variant="free" />
      <Tile icon="add" variant="pro" />
      <Tile icon="basketball" variant="locked" />
      <Tile icon="american-football" variant="locked" />
      <Tile icon="baseball" variant="locked" />
    </View>
  );
}

function PitchArtwork(): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="h-[72px] w-[196px] flex-row items-center justify-center rounded-tile border-2 border-scoreboard-border">
        <View className="absolute h-full w-0.5 bg-scoreboard-border" />
        <View className="absolute h-9 w-9 rounded-full border-2 border-scoreboard-border" />
        {PITCH_POSITIONS.map((position, index) => (
          <View key={index} className="absolute" style={position}>
            <NumberedShirt number={index + 1} size={30} />
          </View>
        ))}
      </View>
      <NumberedShirt number={FREE_PLAYER_LIMIT + 1} size={52} />
      <NumberedShirt number={FREE_PLAYER_LIMIT + 2} size={52} />
    </View>
  );
}

function UnlockArtwork(): ReactElement {
  return (
    <View className="flex-row items-end gap-2.5">
      <Tile icon="lock-open" variant="pro" />
      <Tile icon="shirt" variant="free" />
      <Tile icon="stopwatch" variant="free" />
      <Tile icon="stats-chart" variant="free" />
    </View>
  );
}

function UnlimitedArtwork(): ReactElement {
  return (
    <View className="flex-row items-end gap-1.5">
      <NumberedShirt number={2} size={32} />
      <NumberedShirt number={6} size={38} />
      <NumberedShirt number={11} size={44} />
      <NumberedShirt number={15} size={48} />
      <NumberedShirt number={23} size={56} />
      <Tile icon="infinite" variant="pro" />
    </View>
  );
}

const ARTWORK_BY_TRIGGER: Record<PaywallTrigger, () => ReactElement> = {
  playerLimit: SquadArtwork,
  teamLimit: TeamsArtwork,
  gameSizeLimit: PitchArtwork,
  readOnlyTeam: UnlockArtwork,
  settings: UnlimitedArtwork,
};

type Props = { trigger: PaywallTrigger };

/** Each artwork is 72 pt high and fits a 320 pt column. */
export function PaywallArtwork({ trigger }: Props): ReactElement {
  const Artwork = ARTWORK_BY_TRIGGER[trigger];
  return (
    <View aria-hidden>
      <Artwork />
    </View>
  );
}
