import {showAnswerForm} from './answer';
import {locale, personText, t} from './texts';
import {download, listFiles, show} from './view';

/** Only on screen: the frame's own colours are those of paper. */
function followPageColors({contentDocument}) {
    const style = Object.assign(contentDocument.createElement('style'), {media: 'screen'});
    const color = (name) => getComputedStyle(document.body).getPropertyValue(`--${name}`);
    function paint() {
        style.textContent = `html { background: ${color('surface')} } body { color: ${color('text')} }
            a { color: ${color('primary')} } blockquote[type=cite] { color: ${color('muted')} }`;
    }
    paint();
    matchMedia('(prefers-color-scheme: dark)').addEventListener('change', paint);
    contentDocument.head.append(style);
}

function showBody(frame, {page, hasOwnColors}) {
    frame.title = t('body');
    frame.onload = () => {
        // Quoted mail may bring colours that are readable only on white.
        if (!hasOwnColors) followPageColors(frame);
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
    showBody(view.body, message);
    listFiles(view.files, message.files, t('download'), download);
    view.remote.hidden = !message.hasRemoteContent;
    view.save.onclick = () => download({name: `${subject.slice(0, 80)}.eml`, bytes: message.bytes});
    view.print.onclick = () => printBody(view.body, view.heading);
    view.answer.onclick = () => showAnswerForm(view, message.thread, link);
    view.subject.focus();
}
