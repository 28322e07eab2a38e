import {MAX_ATTACHMENT_BYTES} from '@/common/limits';
import {MB} from '@/common/units';
import {sendAnswer} from './api';
import {run} from './engine';
import {t} from './texts';
import {add, listFiles, onSubmit} from './view';

async function send(thread, {proof, address, sender}, text, files) {
    if (files.reduce((total, {size}) => total + size, 0) > MAX_ATTACHMENT_BYTES) {
        throw Object.assign(new Error('The files are too large.'), {
            code: 'files_too_large',
            megabytes: MAX_ATTACHMENT_BYTES / MB,
        });
    }
    await sendAnswer(proof, await run('sealAnswer', thread, {from: address, to: sender, text, files}));
}

export function showAnswerForm({reply, status}, thread, link) {
    if (reply.firstElementChild) return reply.querySelector('textarea').focus();
    const form = add('answer', reply, {note: t('answer.note', link.sender)});
    status.textContent = '';
    form.text.focus();

    let files = [];
    function setFiles(next) {
        files = next;
        listFiles(form.files, files, t('answer.remove'), (file) => setFiles(files.filter((other) => other !== file)));
        form.picker.value = '';
    }
    form.attach.onclick = () => form.picker.click();
    form.picker.onchange = () => setFiles([...files, ...form.picker.files]);
    window.onbeforeunload = (event) => {
        if (form.text.isConnected && form.text.value) event.preventDefault();
    };

    onSubmit(form, t('answer.sending'), async () => {
        await send(thread, link, form.text.value, files);
        reply.replaceChildren();
        status.textContent = t('answer.sent', link.sender);
    });
}
