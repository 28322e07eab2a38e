import contentDisposition from 'content-disposition';

const MEDIA_TYPE = /^[\w.+-]+\/[\w.+-]+$/;
// The web client trusts scripts and styles from its own origin, so a user's file never goes out as one.
const RUNNABLE = /script|css|wasm/i;

/** Marks the reply as a file to save. With the default security policy, it can never run as a page of ours. */
export function asDownload(reply, {name, mime}) {
    return reply
        .type(MEDIA_TYPE.test(mime) && !RUNNABLE.test(mime) ? mime : 'application/octet-stream')
        .header('content-disposition', contentDisposition(name, {fallback: name.replace(/[^ -~]/g, '_')}));
}
