import {toBase64} from '@exodus/bytes/base64.js';
import {cleanHtml} from '@/common/html/clean';
import {escapeHtml} from '@/common/html/escape';
import {frameDocument} from '@/common/html/frame';
import {hasRemoteContent} from '@/common/html/remote';
import {readMessage} from '@/common/mime/read';
import {decrypt} from '@/common/pgp/decrypt';
import {showAnswerForm} from './answer';
import {locale, personText, t} from './texts';
import {download, listFiles, show} from './view';

/** Our own mail has one text, so the reader of everyone else's, with its weight, can stay out of this page. */
function bodyOf({sections: [section]}) {
    const {html, text} = section.alternatives?.[0][0] ?? section;
    return cleanHtml(html ?? `<div style="white-space: pre-wrap">${escapeHtml(text)}</div>`);
}

function showBody(frame, html, attachments) {
    const pictures = attachments.filter(({contentId}) => contentId);
    const images = Object.fromEntries(
        pictures.map(({contentId, mime, bytes}) => [contentId, `data:${mime};base64,${toBase64(bytes)}`]),
    );
    frame.title = t('body');
    frame.onload = () => {
        const page = frame.contentDocument.documentElement;
        new ResizeObserver(() => (frame.style.height = `${page.offsetHeight + 1}px`)).observe(page);
    };
    // Always on white, like the paper that it may be printed on.
    frame.srcdoc = frameDocument(html, {images});
}

/** @param link `{proof, address, sender}`: who reads and who wrote, as the server knows them */
export async function showMessage(ciphertext, sessionKey, link) {
    const {bytes} = await decrypt(ciphertext, {sessionKey});
    const message = await readMessage(bytes);
    const html = bodyOf(message);
    const subject = message.subject || t('noSubject');
    const recipients = [...message.to, ...message.cc].map(({address}) => address).join(', ') || link.address;
    const date = message.date?.toLocaleString(locale, {dateStyle: 'long', timeStyle: 'short'});

    const details = [t('to', {recipients}), date].filter(Boolean).join(' · ');
    const view = show('message', {subject, from: personText(link.sender), details});
    showBody(view.body, html, message.attachments);
    listFiles(
        view.files,
        message.attachments.filter(({inline}) => !inline),
        t('download'),
        download,
    );
    view.remote.hidden = !hasRemoteContent(html);
    view.save.onclick = () => download({name: `${subject.slice(0, 80)}.eml`, bytes});
    view.print.onclick = () => print();
    view.answer.onclick = () => showAnswerForm(view, message, link);
    view.subject.focus();
}
