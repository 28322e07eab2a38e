// Search on the device: through encrypted mail, which the server cannot read, and offline through cached lists.
import {parseSearch} from '@/common/mail/search';
import {wordsOf} from '@/common/mail/words';

const FIELDS = ['from', 'to', 'subject', 'words'];

export const utcOffset = () => -new Date().getTimezoneOffset();

/** Each word follows a space, so one native search for " wor" finds the words that begin so. */
const spaced = (...texts) => ` ${wordsOf(texts.flat().join(' ')).join(' ')}`;

/** @param {{subject: string, text: string, to: string[], fileNames: string[]}} content */
export function termsOf(summary, {subject, text, to, fileNames}) {
    const sender = [summary.from, summary.fromName];
    return {
        from: spaced(sender),
        to: spaced(to),
        subject: spaced(subject),
        words: spaced(sender, to, subject, fileNames, text),
        hasAttachment: fileNames.length > 0,
    };
}

/** @returns {(summary: object, terms: object) => boolean} whether a message matches what was typed */
export function matcherFor(typed) {
    const search = parseSearch(typed, utcOffset());
    const wanted = FIELDS.flatMap((field) => search[field].map((word) => [field, ` ${word}`]));
    const [before, after] = [search.before?.toISOString(), search.after?.toISOString()];
    return (summary, terms) =>
        !search.badDate &&
        (search.read === undefined || summary.read === search.read) &&
        (!search.starred || summary.starred) &&
        (!search.hasAttachment || terms.hasAttachment) &&
        (!before || summary.sentAt < before) &&
        (!after || summary.sentAt >= after) &&
        wanted.every(([field, beginning]) => terms[field].includes(beginning));
}

/** The matches among the rows that the device has listed, judged by what a row shows. */
export function searchCachedLists({queryClient}, mailboxId, typed) {
    const lists = queryClient.getQueriesData({queryKey: ['mail', 'list', mailboxId]});
    const rows = lists.flatMap(([, data]) => data?.pages.flatMap(({items}) => items) ?? []);
    const matches = matcherFor(typed);
    return rows
        .map(({thread, ...summary}) => summary)
        .filter((summary) => {
            const {subject, snippet: text, attachmentIds: fileNames} = summary;
            const to = [...summary.to, ...summary.cc].flatMap((address) => [address, summary.names[address] ?? '']);
            return matches(summary, termsOf(summary, {subject, text, to, fileNames}));
        });
}
