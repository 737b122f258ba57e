import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SIDES, STYLE_BY_SIDE } from '@/components/plan';
import { estimateMaxNameWidth } from '@/components/player-names';
import { AppText, Icon, Numeral } from '@/components/ui';
import type { Game, Rotation } from '@/game-state';
import { clamp } from '@/lib';

import { RotationSide } from './RotationSide';
import { type SizeClass, useLayoutMetrics } from '../../layout-metrics';
import { getShortNamePairs } from '../../text/short-name';

const MIN_NAME_SIZE = 15;
const MAX_NAME_SIZE: Record<SizeClass, number> = { compact: 19, regular: 19, large: 30 };
const LINE_HEIGHT_EM = 1.5;
const NUMBER_WIDTH_EM = 1.6;
/** The height that the rows may take before the card would reach the footer. */
const MAX_ROWS_HEIGHT: Record<SizeClass, number> = { compact: 180, regular: 230, large: 260 };
/** The paddings and half the gap of one side, with a tolerance for the estimated name width. */
const SIDE_INSET = 42;

type Props = { game: Game; rotation: Rotation; isEditable: boolean };

/** Who comes off and who goes on, with each pair on one line. */
export const RotationPairs = memo(function RotationPairs({
  game,
  rotation,
  isEditable,
}: Props): ReactElement {
  const { contentWidth, sizeClass, fontScale } = useLayoutMetrics();
  const pairs = getShortNamePairs(game, rotation);
  const players = pairs.flatMap(({ off, on }) => [off, on]);
  const hasNumbers = players.some(({ number }) => number !== undefined);

  // The system text size is applied here, so that it can be reduced when the pairs would not fit.
  const rowWidthEm = estimateMaxNameWidth(players, 1) + (hasNumbers ? NUMBER_WIDTH_EM : 0);
  const sizeForHeight = MAX_ROWS_HEIGHT[sizeClass] / pairs.length / LINE_HEIGHT_EM;
  const sizeForWidth = (contentWidth / 2 - SIDE_INSET) / rowWidthEm;
  const maxSize = MAX_NAME_SIZE[sizeClass] * fontScale;
  const preferredSize = clamp(sizeForWidth, MIN_NAME_SIZE * fontScale, maxSize);
  const fontSize = Math.floor(Math.max(MIN_NAME_SIZE, Math.min(preferredSize, sizeForHeight)));

  return (
    <View className="flex-row gap-2">
      {SIDES.map((side) => {
        const { color } = STYLE_BY_SIDE[side];
        const editIcon = isEditable && <Icon name="pencil" size={13} color={color} />;
        return (
          <RotationSide key={side} side={side} trailing={editIcon}>
            {pairs.map(({ [side]: player }) => (
              <View key={player.id} className="flex-row items-center">
                {hasNumbers && (
                  <Numeral
                    allowFontScaling={false}
                    size={fontSize + 2}
                    color={color}
                    style={{ minWidth: fontSize * NUMBER_WIDTH_EM, paddingRight: 5 }}
                  >
                    {player.number}
                  </Numeral>
                )}
                <AppText
                  allowFontScaling={false}
                  variant="heading"
                  numberOfLines={1}
                  className="flex-1"
                  style={{ fontSize, lineHeight: Math.floor(fontSize * LINE_HEIGHT_EM) }}
                >
                  {player.name}
                </AppText>
              </View>
            ))}
          </RotationSide>
        );
      })}
    </View>
  );
});
