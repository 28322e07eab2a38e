import {showAnswerForm} from './answer';
import {locale, personText, t} from './texts';
import {download, listFiles, show} from './view';

function showBody(frame, page) {
    frame.title = t('body');
    frame.onload = () => {
        const root = frame.contentDocument.documentElement;
        new ResizeObserver(() => {
            frame.style.height = `${root.offsetHeight + 1}px`;
            // Nothing is measured while printing, so paper must get the same width, or lines would be cut off.
            frame.style.setProperty('--measured-width', `${root.offsetWidth}px`);
        }).observe(root);
    };
    frame.srcdoc = page;
}

/** Printed by itself, the frame breaks between lines; as a part of the page it would be sliced like a picture. */
function printBody({contentWindow, contentDocument}, heading) {
    const copy = contentDocument.importNode(heading, true);
    copy.style.padding = '0 16px';
    contentDocument.body.prepend(copy);
    contentWindow.addEventListener('afterprint', () => copy.remove(), {once: true});
    contentWindow.print();
}

/** @param link `{proof, address, sender}`: who reads and who wrote, as the server knows them */
export function showMessage(message, link) {
    const subject = message.subject || t('noSubject');
    const recipients = message.recipients.join(', ') || link.address;
    const date = message.date?.toLocaleString(locale, {dateStyle: 'long', timeStyle: 'short'});
    const details = [t('to', {recipients}), date].filter(Boolean).join(' · ');

    const view = show('message', {subject, from: personText(link.sender), details});
    showBody(view.body, message.page);
    listFiles(view.files, message.files, t('download'), download);
    view.remote.hidden = !message.hasRemoteContent;
    view.save.onclick = () => download({name: `${subject.slice(0, 80)}.eml`, bytes: message.bytes});
    view.print.onclick = () => printBody(view.body, view.heading);
    view.answer.onclick = () => showAnswerForm(view, message.thread, link);
    view.subject.focus();
}
