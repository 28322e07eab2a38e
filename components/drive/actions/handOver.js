import {fetchFile} from '@/helpers/drive/contents';
import {nameOf} from '@/helpers/drive/items';
import {t} from '@/helpers/drive/texts';
import {discardFile} from '@/helpers/files/files';
import {requestUnlock} from '@/helpers/keys/lock';
import {withProgress} from '../dialogs';

/** Asks for the passphrase if one of the items is encrypted, and tells whether they can be read now. */
export const mayRead = async (account, items) => !items.some(({keyFolderId}) => keyFolderId) || requestUnlock(account);

export const download = (account, item) =>
    withProgress(t('downloading', {name: nameOf(item)}), (transfer) => fetchFile(account, item, transfer));

/** @param receive `openFile`, `shareFile` or `saveFile` */
export const handOverOnce = (file, receive) => receive(file).finally(() => discardFile(file));

export async function handOver(account, items, receive) {
    if (!(await mayRead(account, items))) return;
    for (const item of items) await handOverOnce(await download(account, item), receive);
}
