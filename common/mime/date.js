// Names that mail programs write although RFC 5322 lacks them. Those that it has, the Date parser knows.
const ZONES = {
    WET: '+0000',
    BST: '+0100',
    CET: '+0100',
    MET: '+0100',
    WEST: '+0100',
    CEST: '+0200',
    EET: '+0200',
    MEST: '+0200',
    EEST: '+0300',
    MSK: '+0300',
    JST: '+0900',
    KST: '+0900',
    AEST: '+1000',
    AEDT: '+1100',
};
const HAS_ZONE = /:\d\d(\.\d+)?\s*([AP]M\s*)?((GMT|UTC)?[+-]\d\d:?\d\d|(Z|GMT|UTC?|[ECMP][SD]T)\b)/i;
const LAST_NAME = /\s(?![AP]M$)([A-Z]{1,5})$/i;

/** The instant of a Date header, or null. An unknown or missing zone counts as UTC (RFC 5322 §4.3). */
export function parseDate(header = '') {
    const text = header
        .slice(0, 100)
        .replace(/\([^()]*\)/g, '')
        .trim();
    // The Date parser makes a date of almost anything.
    if (!/\d\d.*\d:\d\d|\d:\d\d.*\d{4}/.test(text)) return null;

    const name = LAST_NAME.exec(text)?.[1].toUpperCase();
    const date = new Date(
        HAS_ZONE.test(text)
            ? text.replace(/(?<=[+-]\d{4})\s+[A-Z]+$/i, '')
            : `${text.replace(LAST_NAME, '')} ${ZONES[name] ?? '+0000'}`,
    );
    return date.getUTCFullYear() >= 1900 && date.getUTCFullYear() <= 9999 ? date : null;
}
