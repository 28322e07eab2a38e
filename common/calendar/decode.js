import {legacyHookDecode, TextDecoder} from '@exodus/bytes/encoding.js';
import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';

const strictUtf8 = new TextDecoder('utf-8', {fatal: true});

/**
 * iCalendar is UTF-8, unless a byte-order mark says otherwise. Some programs fold a line in the middle of a
 * character, and Outlook in the West has written Windows-1252.
 */
export function decodeCalendar(bytes) {
    try {
        return strictUtf8.decode(latin1fromString(latin1toString(bytes).replace(/\r?\n[ \t](?=[\x80-\xbf])/g, '')));
    } catch {
        return legacyHookDecode(bytes, 'windows-1252');
    }
}
