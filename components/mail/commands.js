// The one list of what can be done to rows. Toolbars, menus, swipes, shortcuts and screen readers all draw on it.
import {allows} from '@/common/workspaces/rights';
import {confirm, present, showSnackbar} from '@/components/ui';
import {discardDraft} from '@/helpers/compose/drafts';
import {formatDateTime} from '@/helpers/format';
import * as actions from '@/helpers/mail/actions';
import {findFolder} from '@/helpers/mail/folders';
import {cachedFolders, cachedMailbox} from '@/helpers/mail/queries';
import {idsOf, isOutgoing, unreadIn} from '@/helpers/mail/rows';
import {createFolder} from './folderCommands';
import FolderPicker from './FolderPicker';
import RowLabels from './RowLabels';
import SnoozePicker from './SnoozePicker';
import {folderName, t} from './wording';

const foldersOf = (row) => cachedFolders(row.account, row.mailboxId);
const systemOf = (row) => findFolder(foldersOf(row), row.folderId)?.system;

export const canWrite = (row) => allows(cachedMailbox(row.account, row.mailboxId)?.right, 'write');

const offerUndo = (text, undo) => showSnackbar(text, {action: {label: t('undo'), onPress: undo}});

function markingCommands(rows, {onMarkedUnread}) {
    const read = rows.some((row) => unreadIn(row) > 0);
    const starred = !rows.every((row) => row.starred);
    return {
        toggleRead: {
            icon: read ? 'mail-open-outline' : 'mail-unread-outline',
            label: t(read ? 'markRead' : 'markUnread'),
            keys: 'u',
            async onPress() {
                offerUndo(t(read ? 'markedRead' : 'markedUnread'), await actions.markRead(rows, read));
                if (!read) onMarkedUnread?.();
            },
        },
        toggleStar: {
            icon: starred ? 'star-outline' : 'star',
            label: t(starred ? 'star' : 'unstar'),
            keys: 's',
            onPress: () => actions.star(rows, starred),
        },
    };
}

function filingCommands(rows, {onGone}) {
    const [first] = rows;
    const allIn = (system) => rows.every((row) => systemOf(row) === system);
    const inOneMailbox = rows.every(({mailboxId}) => mailboxId === first.mailboxId);
    const received = !rows.some(isOutgoing);

    async function leave(text, moving) {
        offerUndo(text, await moving);
        onGone?.();
    }
    const moveTo = (key) =>
        leave(t('movedTo', {name: folderName(findFolder(foldersOf(first), key))}), actions.move(rows, key));

    async function pickFolder() {
        const folder = await present(FolderPicker, {
            folders: foldersOf(first),
            isOffered: ({id}) => rows.some((row) => row.folderId !== id),
            extra: {icon: 'add', title: t('folders.new'), onPress: () => createFolder(first.account, first.mailboxId)},
        });
        if (folder) await moveTo(folder.id);
    }
    async function snooze() {
        const until = await present(SnoozePicker);
        if (until) await leave(t('snooze.until', {time: formatDateTime(until)}), actions.snooze(rows, until));
    }
    const wake = () => leave(t('movedTo', {name: t('views.inbox')}), actions.snooze(rows, null));

    return {
        archive: !allIn('archive') && {
            icon: 'archive-outline',
            label: t('archive'),
            keys: 'e',
            onPress: () => moveTo('archive'),
        },
        toInbox: received &&
            (allIn('archive') || allIn('trash')) && {
                icon: 'file-tray-outline',
                label: t('moveToInbox'),
                onPress: () => moveTo('inbox'),
            },
        remove: {icon: 'trash-outline', label: t('delete'), keys: '#', onPress: () => moveTo('trash')},
        move: inOneMailbox && {icon: 'folder-outline', label: t('move'), keys: 'v', onPress: pickFolder},
        label: inOneMailbox && {
            icon: 'pricetag-outline',
            label: t('addLabel'),
            keys: 'l',
            onPress: () => present(RowLabels, {rows}),
        },
        snooze: rows.every((row) => row.snoozedUntil)
            ? {icon: 'time-outline', label: t('snooze.end'), keys: 'b', onPress: wake}
            : received && {icon: 'time-outline', label: t('snooze.action'), keys: 'b', onPress: snooze},
        spam: allIn('spam')
            ? {icon: 'thumbs-up-outline', label: t('notSpam'), keys: '!', onPress: () => moveTo('inbox')}
            : received && {
                  icon: 'alert-circle-outline',
                  label: t('markSpam'),
                  keys: '!',
                  onPress: () => moveTo('spam'),
              },
        block: received &&
            rows.length === 1 &&
            first.from && {
                icon: 'hand-left-outline',
                label: t('blockSender'),
                onPress: () => leave(t('blocked', {address: first.from}), actions.blockSender(first)),
            },
    };
}

function deleteForGood(rows, remove, {onGone}) {
    async function onPress() {
        const count = rows.flatMap(idsOf).length;
        const question = {
            title: t('purge.title', {count}),
            message: t('purge.message'),
            confirmLabel: t('purge.confirm'),
        };
        if (!(await confirm({...question, destructive: true}))) return;
        await remove(rows);
        onGone?.();
    }
    return {icon: 'trash-outline', label: t('delete'), keys: '#', onPress};
}

const discardDrafts = (rows) => Promise.all(rows.map(({account, id}) => discardDraft(account, id)));

/**
 * Each command by its name, as `{icon, label, keys, onPress}`. One that does not apply is missing or false.
 * @param {{onGone?: Function, onMarkedUnread?: Function}} listeners `onGone` hears that the rows left their folder
 */
export function commandsFor(rows, listeners = {}) {
    if (rows.length === 0 || !rows.every(canWrite)) return {};
    if (rows.every(({status}) => status === 'draft')) return {remove: deleteForGood(rows, discardDrafts, listeners)};

    const stored = rows.filter((row) => !row.onDevice);
    if (stored.length === 0) return {};
    return {
        ...markingCommands(stored, listeners),
        ...filingCommands(stored, listeners),
        ...(stored.every((row) => systemOf(row) === 'trash') && {
            remove: deleteForGood(stored, actions.purge, listeners),
        }),
    };
}

export const asShortcuts = (commands) =>
    Object.values(commands).flatMap((command) => (command?.keys ? {...command, run: command.onPress} : []));

/** Commands in the shape of the kit's buttons and menus. */
export const asActions = (...commands) => commands.filter(Boolean).map(({keys, ...action}) => action);
