import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {DRIVE_TRASH_TIME} from '@/common/limits';
import {DAY, MINUTE} from '@/common/units';
import {
    Banner,
    confirm,
    Divider,
    EmptyState,
    IconButton,
    List,
    ListRow,
    QueryState,
    Screen,
    showActions,
} from '@/components/ui';
import {nameOf} from '@/helpers/drive/items';
import {forgetPreviews, refreshDrive} from '@/helpers/drive/queries';
import {formatSize} from '@/helpers/format';
import {workspacesQuery} from '@/helpers/workspaces/queries';
import {useTrash} from '@/hooks/drive/useDrive';
import {useAccount} from '@/hooks/useAccount';
import {deleteForever, restore} from '../actions/changing';
import {withProgress} from '../dialogs';
import ItemTile from '../ItemTile';
import {NAME_INSET} from './ItemRow';

const Separator = () => <Divider inset={NAME_INSET} />;
const daysUntil = (date) => Math.max(1, Math.round((new Date(date) - Date.now()) / DAY));

export default function TrashScreen() {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const trash = useTrash();
    const workspaces = useQuery(workspacesQuery(account)).data ?? [];
    const rule = t('trash.rule', {count: DRIVE_TRASH_TIME / DAY});

    async function empty({id: workspaceId, name}) {
        const question = {
            title: t('trash.emptyTitle', {name}),
            message: t('trash.purgeMessage'),
            confirmLabel: t('trash.empty'),
            destructive: true,
        };
        if (!(await confirm(question))) return;
        forgetPreviews(account);
        const request = ({signal}) =>
            account.api.delete('/drive/trash', {params: {workspaceId}, signal, patience: 2 * MINUTE});
        await withProgress(t('trash.deleting'), request).finally(() => refreshDrive(account));
    }

    // Each owner's trash is emptied by itself, so that tidying one's own never takes a team's.
    const owners = [{id: null, name: t('myDrive')}, ...workspaces].filter(({id}) =>
        trash.data?.some(({workspaceId, right}) => workspaceId === id && right === 'manage'),
    );
    const choices = owners.map((owner) => ({
        icon: owner.id ? 'people-outline' : 'cloud-outline',
        label: owner.name,
        onPress: () => empty(owner),
    }));
    const onEmpty = () =>
        choices.length === 1 ? choices[0].onPress() : showActions({title: t('trash.empty'), actions: choices});

    return (
        <Screen
            plain
            title={t('trash.title')}
            back="/drive"
            actions={[choices.length > 0 && {label: t('trash.empty'), destructive: true, onPress: onEmpty}]}
        >
            {trash.data?.length > 0 && <Banner tone="neutral" icon="time-outline" message={rule} />}
            <QueryState query={trash}>
                {(items) => (
                    <List
                        data={items}
                        keyExtractor={({id}) => id}
                        renderItem={({item}) => (
                            <TrashedRow item={item} workspace={workspaces.find(({id}) => id === item.workspaceId)} />
                        )}
                        ItemSeparatorComponent={Separator}
                        onRefresh={trash.refetch}
                        onEndReached={() => trash.hasNextPage && !trash.isFetching && trash.fetchNextPage()}
                        empty={<EmptyState icon="trash-outline" title={t('empty.trash')} message={rule} />}
                    />
                )}
            </QueryState>
        </Screen>
    );
}

function TrashedRow({item, workspace}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const name = nameOf(item);
    const facts = [
        t('trash.daysLeft', {count: daysUntil(item.expiresAt)}),
        item.size !== null && formatSize(item.size),
        workspace?.name,
        item.folderName,
    ];
    const buttons = (
        <>
            {item.movable && (
                <IconButton
                    icon="arrow-undo-outline"
                    size={21}
                    label={t('trash.restoreNamed', {name})}
                    onPress={() => restore(account, [item])}
                />
            )}
            {item.right === 'manage' && (
                <IconButton
                    icon="trash-outline"
                    size={21}
                    color="error"
                    label={t('trash.purgeNamed', {name})}
                    onPress={() => deleteForever(account, [item])}
                />
            )}
        </>
    );
    return (
        <ListRow
            left={<ItemTile item={item} />}
            title={name}
            subtitle={facts.filter(Boolean).join(' · ')}
            lines={1}
            right={buttons}
        />
    );
}
