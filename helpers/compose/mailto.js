import {parseRecipients} from './recipients';

// Not URLSearchParams: in a mailto: link, a plus sign is a plus sign (RFC 6068 §5).
function unescape(text) {
    try {
        return decodeURIComponent(text);
    } catch {
        return text;
    }
}

/** What a mailto: link fills in. Its other fields, such as `attach` and `from`, are not a link's to set. */
export function readMailto(link) {
    const [, addresses, query = ''] = /^(?:mailto:\/*)?([^?]*)(?:\?(.*))?$/is.exec(link.trim());
    const pairs = [['to', addresses], ...query.split('&').map((pair) => pair.split(/=(.*)/s))];
    const valuesOf = (field) =>
        pairs.filter(([name]) => name.toLowerCase() === field).map(([, value = '']) => unescape(value));
    const people = (field) => parseRecipients(valuesOf(field).join(';'));
    const [subject = ''] = valuesOf('subject');
    const [text = ''] = valuesOf('body');
    return {to: people('to'), cc: people('cc'), bcc: people('bcc'), subject: subject.replace(/\s+/g, ' '), text};
}
