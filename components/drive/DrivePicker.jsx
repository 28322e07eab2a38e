import {useQuery} from '@tanstack/react-query';
import {Fragment, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {foldText} from '@/common/mail/words';
import {
    Button,
    Icon,
    IconButton,
    ListRow,
    QueryState,
    SearchBar,
    SectionTitle,
    Sheet,
    space,
    Text,
} from '@/components/ui';
import {isFolder, isOwnDrive, mayWrite, nameOf, sortItems} from '@/helpers/drive/items';
import {listingQuery} from '@/helpers/drive/queries';
import {formatSize} from '@/helpers/format';
import {workspacesQuery} from '@/helpers/workspaces/queries';
import {BY_NAME, useTopFolders} from '@/hooks/drive/useDrive';
import {useAccount} from '@/hooks/useAccount';
import {askForNewFolder} from './actions/newFolder';
import ItemTile from './ItemTile';

// A sheet draws all its rows at once.
const MOST_SHOWN = 60;
const SEARCHED_FROM = 12;

/**
 * Walks the drive to answer with files (`picksFiles`), or else with a folder that the user may write to.
 * @param props.hiddenIds folders that are not offered, because they are the ones being moved
 * @param props.offersTops whether the top of a workspace can be the answer, as `{workspaceId, workspaceName}`
 */
export default function DrivePicker({title, confirmLabel, picksFiles, sharedOnly, offersTops, hiddenIds = [], onDone}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const tops = useTopFolders();
    const workspaces = useQuery(workspacesQuery(account)).data?.filter(({joined}) => joined) ?? [];
    const [trail, setTrail] = useState([]);
    const [picked, setPicked] = useState([]);
    // With nothing but their own drive, the user starts inside it.
    const folder = trail.at(-1) ?? (workspaces.length === 0 && !sharedOnly ? tops.data?.[0] : undefined);

    function row(item) {
        const look = {left: <ItemTile item={item} size={32} />, title: nameOf(item), lines: 1};
        if (hiddenIds.includes(item.id)) return null;
        if (isFolder(item))
            return <ListRow key={item.id} {...look} chevron onPress={() => setTrail([...trail, item])} />;
        const others = picked.filter(({id}) => id !== item.id);
        const checked = others.length < picked.length;
        const choice = {role: 'checkbox', checked, mark: checked ? 'checkmark-circle' : 'ellipse-outline'};
        return (
            <ListRow
                key={item.id}
                {...look}
                {...choice}
                subtitle={formatSize(item.size)}
                onPress={() => setPicked(checked ? others : [...others, item])}
            />
        );
    }

    function newFolderRow(parent, label) {
        async function create() {
            const made = await askForNewFolder(account, parent);
            if (made) setTrail([...trail, made]);
        }
        return !picksFiles && <ListRow left={<Slot icon="add" />} title={label} onPress={create} />;
    }

    const workspaceRows = (folders, {id: workspaceId, name: workspaceName}) => (
        <Fragment key={workspaceId}>
            <SectionTitle style={styles.workspace}>{workspaceName}</SectionTitle>
            {offersTops && (
                <ListRow
                    left={<Slot icon="people-outline" />}
                    title={t('picker.top', {name: workspaceName})}
                    onPress={() => onDone({workspaceId, workspaceName})}
                />
            )}
            {folders.filter((each) => each.workspaceId === workspaceId).map(row)}
            {!offersTops && newFolderRow({workspaceId}, t('newSharedFolder'))}
        </Fragment>
    );

    const answer = picksFiles
        ? picked.length > 0 && picked
        : folder && mayWrite(folder) && {...folder, workspaceName: trail[0]?.workspaceName};
    return (
        <Sheet tall title={title} onClose={onDone}>
            {Boolean(folder || answer) && (
                <View style={styles.bar}>
                    {trail.length > 0 && (
                        <IconButton
                            icon="chevron-back"
                            label={t('back')}
                            onPress={() => setTrail(trail.slice(0, -1))}
                            style={styles.back}
                        />
                    )}
                    <Text variant="headline" color="muted" numberOfLines={1} style={styles.name}>
                        {folder && nameOf(folder)}
                    </Text>
                    <Button small title={confirmLabel} disabled={!answer} onPress={() => onDone(answer)} />
                </View>
            )}
            {folder ? (
                <>
                    <Contents key={folder.id} folder={folder} withFiles={picksFiles} row={row} />
                    {mayWrite(folder) && newFolderRow(folder, t('newFolder'))}
                </>
            ) : (
                <QueryState query={tops}>
                    {([own, ...shared]) => [
                        !sharedOnly && row(own),
                        ...workspaces.map((each) => workspaceRows(shared, each)),
                    ]}
                </QueryState>
            )}
        </Sheet>
    );
}

const Slot = ({icon}) => <Icon name={icon} color="primary" style={styles.slot} />;

function Contents({folder, withFiles, row}) {
    const {t} = useTranslation('drive');
    const listing = useQuery(listingQuery(useAccount(), isOwnDrive(folder) ? 'root' : folder.id));
    const [search, setSearch] = useState('');
    const items = useMemo(
        () => sortItems(listing.data?.items.filter((item) => withFiles || isFolder(item)) ?? [], BY_NAME),
        [listing.data, withFiles],
    );
    const matching = items.filter(({name}) => foldText(name).includes(foldText(search.trim())));
    const nothing = search ? t('nothingFound') : withFiles && t('empty.folder');
    const note = matching.length > MOST_SHOWN ? t('searchForMore') : matching.length === 0 && nothing;

    return (
        <QueryState query={listing}>
            {() => (
                <>
                    {items.length >= SEARCHED_FROM && (
                        <SearchBar value={search} onChange={setSearch} style={styles.inset} />
                    )}
                    {matching.slice(0, MOST_SHOWN).map(row)}
                    {Boolean(note) && (
                        <Text variant="callout" color="muted" center style={styles.inset}>
                            {note}
                        </Text>
                    )}
                </>
            )}
        </QueryState>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg, paddingBottom: space.xs},
    back: {marginLeft: -space.md},
    name: {flex: 1, paddingRight: space.sm},
    workspace: {paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs},
    slot: {width: 32, textAlign: 'center'},
    inset: {marginHorizontal: space.lg, marginVertical: space.sm},
});
