import {MAX_DECOMPRESSED_BYTES} from '../limits.js';
import {DAY, HOUR} from '../units.js';

/** For others' keys. DSA with ElGamal was GnuPG's default for a decade, and such keys are still in use. */
export const SENDING = {rejectPublicKeyAlgorithms: new Set()};

/** For what already exists: refusing an old key would protect nothing, and lock its owner out of their mail. */
export const READING = {
    ...SENDING,
    minRSABits: 1024,
    rejectCurves: new Set(),
    allowMissingKeyFlags: true,
    allowInsecureVerificationWithReformattedKeys: true,
    enableParsingV5Entities: true,
    maxDecompressedMessageSize: MAX_DECOMPRESSED_BYTES,
};

/** As a `date` for the library, this turns its checks of expiry off. */
export const ANY_TIME = null;

/** For dating a key: one from the future is not valid yet, and a correspondent's clock may be behind. */
export const inEveryonesPast = () => new Date(Date.now() - HOUR);

/** Clocks differ, so a signature made a moment ago elsewhere may seem to come from the future. */
export const allowingForClocks = () => new Date(Date.now() + DAY);
