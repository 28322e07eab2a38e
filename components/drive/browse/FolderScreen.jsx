import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState, Fab, SearchBar, showActions, space, useWide} from '@/components/ui';
import {mayWrite, nameOf} from '@/helpers/drive/items';
import {useDriveSearch, useItem, useListing, useTopFolders} from '@/hooks/drive/useDrive';
import {useFileDrop} from '@/hooks/drive/useFileDrop';
import {useLabels} from '@/hooks/labels/useLabels';
import {useAccount} from '@/hooks/useAccount';
import {useDebounced} from '@/hooks/useDebounced';
import {useShortcuts} from '@/hooks/useShortcuts';
import {additionsTo, openPgpAction} from '../actions/menus';
import {askForNewFolder} from '../actions/newFolder';
import {upload} from '../actions/upload';
import {goTo, pathOf, placeHref} from '../places';
import Breadcrumbs from './Breadcrumbs';
import Browser from './Browser';
import DropHint from './DropHint';
import FolderNotices from './FolderNotices';
import StorageMeter from './StorageMeter';

/** A folder's listing; `withShared`, below the folders that are shared with the user. */
function useRows(folderId, withShared) {
    const {t} = useTranslation('drive');
    const listing = useListing(folderId);
    const tops = useTopFolders().data;
    const data = useMemo(() => {
        if (!withShared || !listing.data || !(tops?.length > 1)) return listing.data;
        const own = listing.data.length > 0 ? [{heading: t('myDrive')}, ...listing.data] : [];
        return [{heading: t('shared')}, ...tops.slice(1), ...own];
    }, [listing.data, tops, withShared, t]);
    return {...listing, data};
}

/** What a narrow screen has in its menu, and a wide one in its sidebar. */
function useOtherPlaces() {
    const {t} = useTranslation('drive');
    const actions = useLabels('drive').map(({id, name, color}) => ({
        icon: 'pricetag',
        iconColor: color,
        label: name,
        onPress: () => goTo({label: id}),
    }));
    return [
        actions.length > 0 && {
            icon: 'pricetags-outline',
            label: t('labels'),
            onPress: () => showActions({title: t('labels'), actions}),
        },
        {icon: 'trash-outline', label: t('trash.title'), onPress: () => goTo({view: 'trash'})},
    ];
}

export default function FolderScreen({folderId, ...list}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const wide = useWide();
    const isRoot = folderId === 'root';
    const isHome = isRoot && !wide;
    const folder = useItem(folderId).data;
    const rows = useRows(folderId, isHome);
    const otherPlaces = useOtherPlaces();

    const searchBar = useRef(null);
    const [typed, setTyped] = useState('');
    const settled = useDebounced(typed.trim());
    const q = typed ? settled : '';
    const results = useDriveSearch({q});

    const additions = folder && mayWrite(folder) ? additionsTo(account, folder) : null;
    const isDragging = useFileDrop(additions && ((arrivals) => upload(account, folder, arrivals)));
    const path = folder ? pathOf(folder, t) : [];
    useShortcuts([
        {keys: '/', label: t('searchAll'), run: () => searchBar.current.focus()},
        additions && {keys: 'u', label: additions[0].label, run: additions[0].onPress},
        additions && {keys: 'n', label: t('newFolder'), run: () => askForNewFolder(account, folder)},
    ]);

    const empty = q ? (
        <EmptyState icon="search-outline" title={t('empty.search')} message={t('empty.searchMessage')} />
    ) : (
        <EmptyState
            icon="folder-open-outline"
            title={isRoot ? t('empty.drive') : t('empty.folder')}
            message={additions ? t('empty.writable') : t('empty.readOnly')}
            action={additions?.[0]}
        />
    );
    const name = isRoot ? t('myDrive') : folder && nameOf(folder);

    return (
        <Browser
            {...list}
            large={isHome}
            title={isHome ? t('title') : name}
            subtitle={[folder?.workspaceName, folder && !additions && t('readOnly')].filter(Boolean).join(' · ')}
            back={!isRoot && placeHref(path.at(-2)?.place)}
            menu={isRoot ? [openPgpAction(account), ...(wide ? [] : otherPlaces)] : []}
            query={q ? results : rows}
            sortable={!q}
            empty={empty}
            above={
                <>
                    <SearchBar
                        ref={searchBar}
                        value={typed}
                        onChange={setTyped}
                        placeholder={t('searchAll')}
                        style={styles.search}
                    />
                    {!q && path.length > 2 && <Breadcrumbs path={path} />}
                    {!q && folder && <FolderNotices folder={folder} />}
                </>
            }
            below={isHome && !q ? <StorageMeter /> : null}
            overlay={
                <>
                    {additions && !q && <Fab label={t('new')} actions={additions} />}
                    {isDragging && <DropHint name={name} />}
                </>
            }
        />
    );
}

const styles = StyleSheet.create({
    search: {marginHorizontal: space.lg, marginTop: space.xs, marginBottom: space.sm},
});
