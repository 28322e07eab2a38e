import {router} from 'expo-router';
import {confirm, showSnackbar} from '@/components/ui';
import {isFolder, nameOf} from '@/helpers/drive/items';
import {changesKey, moveItem} from '@/helpers/drive/moving';
import {t} from '@/helpers/drive/texts';
import {requestUnlock} from '@/helpers/keys/lock';
import {updateSharedKeys} from '@/helpers/keys/sharing';
import {workspacesQuery} from '@/helpers/workspaces/queries';
import {presentFor} from '../dialogs';
import DrivePicker from '../DrivePicker';
import {about, changeEach, deleteForever} from './changing';

const changesOwner = (items, target) => items.some(({workspaceId}) => workspaceId !== target.workspaceId);

function warningsFor(items, target) {
    const recoded = items.some((item) => changesKey(item, target));
    return [
        changesOwner(items, target) &&
            (target.workspaceId ? t('moving.toWorkspace', {name: target.workspaceName}) : t('moving.fromWorkspace')),
        recoded && (target.keyFolderId ? t('moving.encrypts') : t('moving.decrypts')),
    ].filter(Boolean);
}

function tellOutcome(account, items, target) {
    const values = {...about(items), place: target.id ? nameOf(target) : target.workspaceName};
    const leftInPlain = items.filter((item) => !item.keyFolderId && target.keyFolderId);
    if (leftInPlain.length > 0) {
        const action = {label: t('trash.purge'), onPress: () => deleteForever(account, leftInPlain)};
        const mayPurge = leftInPlain.every(({right}) => right === 'manage');
        return showSnackbar(t('moving.encrypted', about(leftInPlain)), mayPurge ? {action} : {});
    }
    const setRights = {label: t('moving.setRights'), onPress: () => router.push(`/workspaces/${target.workspaceId}`)};
    showSnackbar(t('moving.done', values), target.id ? {} : {action: setRights});
}

async function pickAndMove(account, items, picker) {
    const offersTops = items.every((item) => isFolder(item) && item.right === 'manage' && !changesKey(item, {}));
    const target = await presentFor(account, DrivePicker, {...picker, offersTops, hiddenIds: items.map(({id}) => id)});
    if (!target) return;

    const message = warningsFor(items, target).join('\n\n');
    if (message && !(await confirm({title: picker.title, message, confirmLabel: t('continue')}))) return;
    // A plain folder may have an encrypted one inside.
    const decrypts = items.some((item) => changesKey(item, target) && (item.keyFolderId || isFolder(item)));
    if (decrypts && !(await requestUnlock(account))) return;

    await changeEach(account, t('moving.progress'), items, (item, transfer) =>
        moveItem(account, item, target, transfer),
    );
    tellOutcome(account, items, target);
    // Whoever can no longer read an encrypted folder must not get its future files.
    if (items.some((item) => isFolder(item) && item.workspaceId)) await updateSharedKeys(account);
}

export const move = (account, items) =>
    pickAndMove(account, items, {title: t('moving.title', about(items)), confirmLabel: t('picker.move')});

export async function shareToWorkspace(account, items) {
    const workspaces = await account.queryClient.fetchQuery(workspacesQuery(account));
    if (workspaces.some(({joined}) => joined)) {
        return pickAndMove(account, items, {
            title: t('moving.shareTitle', about(items)),
            confirmLabel: t('picker.share'),
            sharedOnly: true,
        });
    }
    const question = {
        title: t('noWorkspace.title'),
        message: t('noWorkspace.message'),
        confirmLabel: t('noWorkspace.open'),
    };
    if (await confirm(question)) router.push('/workspaces');
}
