import { createPlanContext } from './context';
import { createBaseSchedule } from './modes/base-schedule';
import type { FixedRotation, PlanInput } from './types';
import { isDueSecInRange } from './validation';

function arePlayable(input: PlanInput, fixedRotations: FixedRotation[]): boolean {
  const context = createPlanContext({ ...input, fixedRotations });
  return createBaseSchedule(context) !== undefined;
}

/**
 * Returns the fixed rotations that can all take place. In a conflict an announced row wins, then
 * the earlier manual row. A valid manual row replaces any other row with the same dueSec.
 */
export function selectFixedRotations(input: PlanInput): FixedRotation[] {
  const rows = (input.fixedRotations ?? [])
    .filter(({ dueSec }) => isDueSecInRange(input, dueSec))
    .sort((a, b) => a.dueSec - b.dueSec);
  const announcedRows = rows.filter((row) => !('offIds' in row));
  const manualRows = rows.filter((row) => 'offIds' in row);

  let selectedRows: FixedRotation[] = [];
  for (const row of [...announcedRows, ...manualRows]) {
    const trialRows = [...selectedRows.filter(({ dueSec }) => dueSec !== row.dueSec), row];
    if (arePlayable(input, trialRows)) selectedRows = trialRows;
  }
  return selectedRows;
}
