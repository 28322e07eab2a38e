import {SECOND} from '@/common/units';

/** How long to wait after this many failures in a row. */
export const backoff = (failures, longest = 30 * SECOND) => Math.min(2 ** (failures - 1) * SECOND, longest);
