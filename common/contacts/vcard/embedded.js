// Photos and keys travel in a card as base64: after an ENCODING parameter up to version 3.0, as a data URI in 4.0.
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {parameterValues, textOf} from './syntax.js';

const ARMOR_START = '-----BEGIN PGP PUBLIC KEY BLOCK-----';
const ARMOR_END = '-----END PGP PUBLIC KEY BLOCK-----';
// The first byte of a public key packet, in the old and the new format (RFC 9580 §4.2).
const KEY_PACKET_TAGS = [0x98, 0x99, 0x9a, 0xc6];
// Told by the first bytes, as cards often name no type or a wrong one.
const IMAGE_TYPES = {'/9j/': 'jpeg', iVBO: 'png', R0lG: 'gif', UklG: 'webp'};

function base64Of(property) {
    const encoded = parameterValues(property, 'ENCODING').some((encoding) => /^b(ase64)?$/.test(encoding));
    const uriStart = /^\s*data:[^,]*base64\\?,/i.exec(property.value)?.[0];
    return encoded || uriStart ? property.value.slice(uriStart?.length).replace(/[^\w+/=]/g, '') : null;
}

/** A PHOTO as a data URI. One that is only a link gives null: loading it would tell its host who is looking. */
export function photoOf(property) {
    const base64 = base64Of(property);
    const type = IMAGE_TYPES[base64?.slice(0, 4)];
    return type ? `data:image/${type};base64,${base64}` : null;
}

function decodeKey(property) {
    const text = textOf(property);
    if (text.includes(ARMOR_START)) return text.replace(/^data:[^,]*,/i, '');
    if (/^data:/i.test(text) && !base64Of(property)) return decodeURIComponent(text.slice(text.indexOf(',') + 1));
    // Some programs do not say that it is base64.
    const base64 = base64Of(property) ?? text.replace(/\s/g, '');
    const bytes = fromBase64(base64);
    if (!KEY_PACKET_TAGS.includes(bytes[0])) return new TextDecoder().decode(bytes);
    return [ARMOR_START, '', ...base64.match(/.{1,64}/g), ARMOR_END, ''].join('\n');
}

/** A KEY as an armored OpenPGP key, or null for a link, a certificate or anything else. */
export function publicKeyOf(property) {
    try {
        const text = decodeKey(property);
        return text.includes(ARMOR_START) ? text : null;
    } catch {
        return null;
    }
}

export function keyProperty(armoredKey, version) {
    const base64 = toBase64(new TextEncoder().encode(armoredKey));
    return version === '4.0'
        ? {name: 'KEY', value: `data:application/pgp-keys;base64,${base64}`}
        : {name: 'KEY', parameters: ['TYPE=PGP', 'ENCODING=b'], value: base64};
}
