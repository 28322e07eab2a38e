import {partText} from '../../../common/mime/decode.js';
import {headerOf, leavesOf} from '../../../common/mime/parts.js';
import {KB} from '../../../common/units.js';
import {storable} from './summary.js';

const READ_BYTES = 512 * KB;
const REASON_LENGTH = 500;

const fieldIn = (text, name) => new RegExp(`^${name}: ?(.*)`, 'im').exec(text)?.[1].trim();
// "rfc822; ana@example.org" and "smtp; 550 No such user".
const withoutType = (value) => value?.slice(value.indexOf(';') + 1).trim();

async function unfoldedText(part) {
    const text = await partText({...part, body: part.body.subarray(0, READ_BYTES)});
    return text.replace(/\n[ \t]+/g, ' ');
}

function failuresIn(deliveryStatus) {
    return deliveryStatus
        .split('\n\n')
        .filter((block) => /^failed/i.test(fieldIn(block, 'Action')))
        .flatMap((block) => {
            const reason = withoutType(fieldIn(block, 'Diagnostic-Code')) ?? fieldIn(block, 'Status');
            const addresses = ['Original-Recipient', 'Final-Recipient'].map((name) =>
                withoutType(fieldIn(block, name)),
            );
            return addresses.filter(Boolean).map((address) => ({address, reason}));
        });
}

/**
 * Which message did not reach whom, by RFC 3464 or by the header that Exim and Gmail write.
 * @returns {Promise<{messageId: string, failures: {address: string, reason: string}[]} | null>}
 */
export async function readBounceReport(message) {
    const parts = leavesOf(message.root);
    const status = parts.find(({mime}) => /^message\/(global-)?delivery-status$/.test(mime));
    const named = headerOf(message, 'x-failed-recipients')?.split(',') ?? [];
    const failures = status ? failuresIn(await unfoldedText(status)) : named.map((address) => ({address}));
    if (failures.length === 0) return null;

    const returned = parts.find(({mime}) => /\/(rfc822|global)(-headers)?$/.test(mime)) ?? parts[0];
    const messageId = fieldIn(await unfoldedText(returned), 'Message-ID') ?? message.inReplyTo;
    if (!messageId) return null;
    return {
        messageId,
        failures: failures.map(({address, reason}) => ({
            address: storable(address)
                .replace(/[<>\s]/g, '')
                .toLowerCase(),
            reason: storable(reason ?? "The recipient's server sent it back.", REASON_LENGTH),
        })),
    };
}
