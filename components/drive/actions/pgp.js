import * as z from 'zod';
import {isEmailAddress, normalizeAddress} from '@/common/addresses';
import {ENCRYPTED_SUFFIX} from '@/common/drive/names';
import {prompt, VERBATIM} from '@/components/ui';
import {plainBytesOf} from '@/helpers/drive/contents';
import {nameOf} from '@/helpers/drive/items';
import {openPgpFile} from '@/helpers/drive/pgpFiles';
import {t} from '@/helpers/drive/texts';
import {PGP_TYPE} from '@/helpers/drive/uploads';
import {fileFromBytes} from '@/helpers/files/files';
import {shareFile} from '@/helpers/files/handOver';
import {encryptBytes} from '@/helpers/keys/bytes';
import {requestUnlock} from '@/helpers/keys/lock';
import {requireRecipientKeys} from '@/helpers/keys/recipients';
import {presentFor, withProgress} from '../dialogs';
import OpenedFiles from '../OpenedFiles';
import {handOverOnce, mayRead} from './handOver';

/** Decrypts files from the device or another app, and shows them. */
export async function openPgpFiles(account, files) {
    if (files.length === 0 || !(await requestUnlock(account))) return;
    const opened = [];
    const wasCancelled = await withProgress(t('pgp.decrypting'), async ({signal}) => {
        for (const file of files) if (!signal.aborted) opened.push(await openPgpFile(account, file));
        return signal.aborted;
    });
    if (!wasCancelled) presentFor(account, OpenedFiles, {files: opened});
}

/** Hands over a copy of a file that only one recipient, and the user, can open. */
export async function encryptForSomeone(account, item) {
    const address = await prompt({
        title: t('pgp.encryptFor'),
        message: t('pgp.encryptForMessage'),
        label: t('pgp.recipient'),
        confirmLabel: t('pgp.encrypt'),
        schema: z.string().transform(normalizeAddress).refine(isEmailAddress, 'drive_recipient_format'),
        onSubmit: (address) => requireRecipientKeys(account, [address]),
        inputMode: 'email',
        ...VERBATIM,
    });
    if (!address || !(await mayRead(account, [item]))) return;
    const name = nameOf(item);
    const bytes = await withProgress(t('encrypting'), async (transfer) =>
        encryptBytes(account, await plainBytesOf(account, item, transfer), {name, addresses: [address]}),
    );
    await handOverOnce(fileFromBytes({name: name + ENCRYPTED_SUFFIX, mime: PGP_TYPE, bytes}), shareFile);
}
