import {MAX_ATTACHMENT_BYTES} from '@/common/limits';
import {buildPayload} from '@/common/mime/pgpMime';
import {encryptToHolders} from '@/common/pgp/encrypt';
import {KeyError} from '@/common/pgp/errors';
import {keysOfferedBy} from '@/common/pgp/keyFiles';
import {headerOf} from '@/common/mime/parts';
import {MB} from '@/common/units';
import {ANSWER_HEADER, TICKET_HEADER} from '@/helpers/crypto/protection';
import {sendAnswer} from './api';
import {t} from './texts';
import {add, listFiles, onSubmit} from './view';

const readAttachment = async (file) => ({
    name: file.name,
    mime: file.type,
    bytes: new Uint8Array(await file.arrayBuffer()),
});

/** Encrypts to the key inside the message itself, which only someone with the password can have put there. */
async function sealAnswer(message, {address, sender}, text, files) {
    if (files.reduce((total, {size}) => total + size, 0) > MAX_ATTACHMENT_BYTES) {
        throw Object.assign(new KeyError('files_too_large'), {megabytes: MAX_ATTACHMENT_BYTES / MB});
    }
    const [{publicKey}] = await keysOfferedBy({...message, attachments: []});
    const payload = buildPayload({
        from: address,
        to: sender,
        date: new Date(),
        subject: `Re: ${message.subject.replace(/^re:\s*/i, '')}`,
        text,
        attachments: await Promise.all(files.map(readAttachment)),
        headers: {[ANSWER_HEADER]: headerOf(message, TICKET_HEADER.toLowerCase())},
    });
    return encryptToHolders(payload, [publicKey]);
}

export function showAnswerForm({reply, status}, message, link) {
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
        await sendAnswer(link.proof, await sealAnswer(message, link, form.text.value, files));
        reply.replaceChildren();
        status.textContent = t('answer.sent', link.sender);
    });
}
