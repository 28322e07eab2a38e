/** From weakest to strongest; the database stores a right as its position here, counted from 1. */
export const RIGHTS = ['read', 'write', 'manage'];

/** Whether the right `held` (null for none) covers the right `needed`. */
export function allows(held, needed) {
    return RIGHTS.indexOf(held) >= RIGHTS.indexOf(needed);
}
