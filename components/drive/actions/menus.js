import {pickFiles, pickPhotos, showActions} from '@/components/ui';
import {isFolder, mayWrite, nameOf} from '@/helpers/drive/items';
import {chooseFolder} from '@/helpers/drive/localFolders';
import {t} from '@/helpers/drive/texts';
import {canShare, saveFile, shareFile} from '@/helpers/files/handOver';
import {presentFor} from '../dialogs';
import ItemLabels from '../file/ItemLabels';
import {mayPublish, PublicLinkSheet} from '../file/PublicLink';
import {moveToTrash, rename} from './changing';
import {handOver} from './handOver';
import {move, shareToWorkspace} from './moving';
import {askForNewFolder} from './newFolder';
import {encryptForSomeone, openPgpFiles} from './pgp';
import {upload, uploadFiles} from './upload';

const action = (icon, text, onPress) => ({icon: `${icon}-outline`, label: t(text), onPress});

export const editLabels = (account, item) => presentFor(account, ItemLabels, {item});

/** Offers what the user's rights allow for a file or folder. */
export function showItemMenu(account, item, {onGone} = {}) {
    const isFile = !isFolder(item);
    const {movable, workspaceId} = item;
    const actions = [
        isFile && canShare && action('share', 'share', () => handOver(account, [item], shareFile)),
        isFile && action('download', 'download', () => handOver(account, [item], saveFile)),
        mayPublish(item) && action('link', 'link.title', () => presentFor(account, PublicLinkSheet, {item})),
        movable && !workspaceId && action('people', 'shareToWorkspace', () => shareToWorkspace(account, [item])),
        isFile && action('key', 'pgp.encryptFor', () => encryptForSomeone(account, item)),
        movable && action('pencil', 'rename', () => rename(account, item)),
        movable && action('folder-open', 'move', () => move(account, [item])),
        mayWrite(item) && action('pricetag', 'labels', () => editLabels(account, item)),
        movable && {...action('trash', 'delete', () => moveToTrash(account, [item], onGone)), destructive: true},
    ];
    const offered = actions.filter(Boolean);
    if (offered.length > 0) showActions({title: nameOf(item), actions: offered});
}

/** What can be added to a folder that the user may write to. */
export function additionsTo(account, folder) {
    const from = (pick) => async () => uploadFiles(account, folder, await pick({multiple: true}));
    const mayEncrypt = folder.right === 'manage' && !folder.keyFolderId;
    return [
        action('cloud-upload', 'uploadFiles', from(pickFiles)),
        action('image', 'uploadPhotos', from(pickPhotos)),
        chooseFolder &&
            action('file-tray-full', 'uploadFolder', async () => upload(account, folder, await chooseFolder())),
        action('folder', 'newFolder', () => askForNewFolder(account, folder)),
        mayEncrypt &&
            action('lock-closed', 'newEncryptedFolder', () => askForNewFolder(account, folder, {encrypted: true})),
    ];
}

export const openPgpAction = (account) =>
    action('lock-open', 'pgp.open', async () => openPgpFiles(account, await pickFiles({multiple: true})));
