export { createId } from './create-id';
export { formatDeviation, formatDuration } from './duration';
export { getTotalSec } from './intervals';
export { clamp, sum } from './math';
export { parseInteger } from './parse-integer';
export { formatCount, formatList, getInitial } from './text';
export { MS_PER_SEC, SEC_PER_MINUTE } from './time-units';
