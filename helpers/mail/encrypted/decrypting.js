import {bodyText, snippetOf} from '@/common/html/toText';
import {MAX_INDEXED_LENGTH} from '@/common/limits';
import {openMessage} from '@/helpers/keys/messages';
import {termsOf} from '../search';

/** What a list shows of an encrypted message, and the words that find it. */
export async function readForIndex(account, summary) {
    const raw = await account.api.getBytes(`/messages/${summary.id}/raw`);
    const {message} = await openMessage(account, raw, {mailboxId: summary.mailboxId, verify: false});
    const {subject} = message;
    const text = bodyText(message).slice(0, MAX_INDEXED_LENGTH);
    const recipients = [...message.to, ...message.cc, ...message.bcc];
    const fileNames = message.attachments.filter(({inline}) => !inline).map(({name}) => name);
    return {
        preview: {
            subject,
            snippet: snippetOf(text),
            hasAttachments: fileNames.length > 0,
            // A draft names its recipients only inside.
            ...(summary.to.length === 0 && {to: recipients.map(({address}) => address)}),
        },
        terms: termsOf(summary, {
            subject,
            text,
            fileNames,
            to: recipients.flatMap(({name, address}) => [name, address]),
        }),
    };
}
