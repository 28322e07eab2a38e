// Names that RFC 2142, certificate authorities or readers take to speak for the operator.
const RESERVED_LOCAL_PARTS = new Set(
    `abuse admin administrator autoconfig autodiscover billing dmarc ftp help hostmaster info letterlock mailerdaemon
    marketing news noc nobody noreply donotreply notifications operator postmaster privacy reminders root sales
    security ssladmin support sysadmin usenet uucp webmaster www`.split(/\s+/),
);

const EMAIL_ADDRESS = /^[^\s\p{C}@<>()[\]\\,;:"]{1,64}@[\p{L}\p{N}-]{1,63}(\.[\p{L}\p{N}-]{1,63})+$/u;

/** Addresses are compared and stored without capitals or surrounding spaces. */
export function normalizeAddress(typed) {
    return typed.trim().toLowerCase();
}

export function isEmailAddress(text) {
    return text.length <= 254 && EMAIL_ADDRESS.test(text);
}

export function splitAddress(address) {
    const at = address.lastIndexOf('@');
    return {local: address.slice(0, at), domain: address.slice(at + 1)};
}

/** @returns {'local_length' | 'local_start' | 'local_characters' | 'local_dots' | null} what is wrong, if anything */
export function localPartFault(local) {
    if (local.length < 3 || local.length > 30) return 'local_length';
    if (!/^[a-z0-9.-]+$/.test(local)) return 'local_characters';
    if (!/^[a-z]/.test(local)) return 'local_start';
    // RFC 5321 §4.1.2: other servers refuse such an address, so it could never get mail.
    if (/\.(\.|$)/.test(local)) return 'local_dots';
    return null;
}

export function isReservedLocalPart(local) {
    return RESERVED_LOCAL_PARTS.has(local.replace(/[.-]/g, ''));
}
