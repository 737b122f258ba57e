import {
  getBreakLabelAt,
  getBreakTimesSec,
  getPendingKeeperSwap,
  getPeriodEndLabel,
  getPeriodEndSec,
  getPlayer,
  type Game,
  type Rotation,
} from '@/game-state';

type KeeperChange = { incomingName: string; outgoingName: string };

export type BreakItem = {
  type: 'break';
  key: string;
  atSec: number;
  label: string;
  keeperChange?: KeeperChange;
};

type RotationItem = {
  type: 'rotation';
  key: string;
  atSec: number;
  rotation: Rotation;
};

export type TimelineItem = BreakItem | RotationItem;

export type CollapsedItem = { type: 'collapsed'; key: string; rotationCount: number };

function getKeeperChangeAt(game: Game, atSec: number): KeeperChange | undefined {
  const swap = getPendingKeeperSwap(game);
  if (swap?.atSec !== atSec) return undefined;
  return {
    incomingName: getPlayer(game, swap.incomingId).name,
    outgoingName: getPlayer(game, swap.outgoingId).name,
  };
}

/** A rotation at a break carries the break's label, so that break needs no row of its own. */
function createBreakItems(game: Game): BreakItem[] {
  return getBreakTimesSec(game).flatMap((atSec, periodIndex) => {
    const label = getPeriodEndLabel(game.config, periodIndex);
    const keeperChange = getKeeperChangeAt(game, atSec);
    const hasRotation = game.rotations.some(
      ({ dueSec }) => getBreakLabelAt(game, dueSec) === label,
    );
    if (hasRotation && !keeperChange) return [];
    return { type: 'break', key: label, atSec, label, keeperChange };
  });
}

/** Returns the rotations in the game's order, with each break before the first one not earlier. */
export function createTimeline(game: Game): TimelineItem[] {
  const items = game.rotations.map((rotation): TimelineItem => {
    const atSec = rotation.doneAtSec ?? rotation.dueSec;
    return { type: 'rotation', key: rotation.id, atSec, rotation };
  });

  for (const breakItem of createBreakItems(game).reverse()) {
    const index = items.findIndex(({ atSec }) => atSec >= breakItem.atSec);
    items.splice(index === -1 ? items.length : index, 0, breakItem);
  }
  return items;
}

/** Omits the done and skipped rotations, and the breaks that are over. */
export function getRemainingTimeline(game: Game): TimelineItem[] {
  const periodEndSec = getPeriodEndSec(game, game.periodIndex);
  return createTimeline(game).filter((item) =>
    item.type === 'rotation' ? item.rotation.status === 'planned' : item.atSec >= periodEndSec,
  );
}

/** Keeps the next rotation in view by replacing all but the latest done or skipped rows. */
export function collapseEarlierRotations(
  timeline: readonly TimelineItem[],
  maxClosedCount: number,
): readonly (TimelineItem | CollapsedItem)[] {
  const closedItems = timeline.filter(
    (item) => item.type === 'rotation' && item.rotation.status !== 'planned',
  );
  const rotationCount = closedItems.length - maxClosedCount;
  const firstVisibleItem = closedItems[rotationCount];
  if (rotationCount <= 0 || !firstVisibleItem) return timeline;

  const visibleItems = timeline.slice(timeline.indexOf(firstVisibleItem));
  return [{ type: 'collapsed', key: 'collapsed', rotationCount }, ...visibleItems];
}
