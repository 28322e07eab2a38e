// What OpenPGP and the MIME reader expect of a browser, and Hermes lacks. This must run before either is loaded.
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {install} from 'react-native-quick-crypto';

const define = (target, name, value) =>
    Object.defineProperty(target, name, {value, writable: true, configurable: true});

install();

// OpenPGP.js reads it before using AES-GCM.
navigator.userAgent ??= 'Letterlock';

// The standard's base64, in native code. Libraries look for it as they load.
const SKIP_LINE_BREAKS = true;
define(Uint8Array, 'fromBase64', (text) => toByteArray(text, SKIP_LINE_BREAKS));
define(Uint8Array.prototype, 'toBase64', function toBase64({alphabet, omitPadding} = {}) {
    const text = fromByteArray(this);
    const spelled = alphabet === 'base64url' ? text.replaceAll('+', '-').replaceAll('/', '_') : text;
    return omitPadding ? spelled.replace(/=+$/, '') : spelled;
});

// Expo's decoder knows only UTF-8. Required here, not imported, because it too looks at the globals as it loads.
define(globalThis, 'TextDecoder', require('@exodus/bytes/encoding.js').TextDecoder);
