import {useQuery} from '@tanstack/react-query';
import {useGlobalSearchParams, usePathname} from 'expo-router';
import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
    Icon,
    IconButton,
    radius,
    Screen,
    SectionTitle,
    space,
    Text,
    TOUCH,
    Touchable,
    useColors,
} from '@/components/ui';
import {isOwnDrive, nameOf, sortItems} from '@/helpers/drive/items';
import {itemQuery, subfoldersQuery} from '@/helpers/drive/queries';
import {BY_NAME, useTopFolders} from '@/hooks/drive/useDrive';
import {useLabels} from '@/hooks/labels/useLabels';
import {useAccount} from '@/hooks/useAccount';
import {goTo} from '../places';
import StorageMeter from './StorageMeter';

// The tree is drawn whole, and leaves a folder with more subfolders to the list.
const MOST_BRANCHES = 100;
const DEEPEST_INDENT = 6;

/** The folder tree, the labels and the trash, beside the list on a wide screen. */
export default function Sidebar() {
    const {t} = useTranslation('drive');
    const params = useGlobalSearchParams();
    const {folder = 'root', label, view} = usePathname() === '/drive' ? params : {};
    const [own, ...shared] = useTopFolders().data ?? [];
    const labels = useLabels('drive');
    const details = useQuery({...itemQuery(useAccount(), folder), placeholderData: (before) => before}).data;
    const pathIds = label || view ? [] : (details?.path.map(({id}) => id) ?? []);

    return (
        <Screen large title={t('title')} footer={<StorageMeter />}>
            <ScrollView role="navigation" aria-label={t('folders')} contentContainerStyle={styles.places}>
                {own && <Branch folder={own} pathIds={pathIds} depth={0} />}
                <Place
                    icon="trash-outline"
                    name={t('trash.title')}
                    place={{view: 'trash'}}
                    isCurrent={view === 'trash'}
                />
                {shared.map((top, position) => (
                    <Fragment key={top.id}>
                        {top.workspaceId !== shared[position - 1]?.workspaceId && (
                            <SectionTitle numberOfLines={1} style={styles.heading}>
                                {top.workspaceName}
                            </SectionTitle>
                        )}
                        <Branch folder={top} pathIds={pathIds} depth={0} />
                    </Fragment>
                ))}
                {labels.length > 0 && <SectionTitle style={styles.heading}>{t('labels')}</SectionTitle>}
                {labels.map(({id, name, color}) => (
                    <Place
                        key={id}
                        icon="pricetag"
                        color={color}
                        name={name}
                        place={{label: id}}
                        isCurrent={id === label}
                    />
                ))}
            </ScrollView>
        </Screen>
    );
}

function Branch({folder, pathIds, depth}) {
    const {t} = useTranslation('drive');
    const isOwn = isOwnDrive(folder);
    const [chosen, setChosen] = useState(null);
    const isOpen = chosen ?? (isOwn || pathIds.includes(folder.id));
    const {data: children} = useQuery({...subfoldersQuery(useAccount(), folder.id), enabled: isOpen});
    const name = nameOf(folder);
    const icon = isOwn ? 'cloud-outline' : folder.keyFolderId ? 'lock-closed-outline' : 'folder-outline';
    const shown =
        isOpen && children
            ? sortItems(children, BY_NAME).filter(({id}, position) => position < MOST_BRANCHES || pathIds.includes(id))
            : [];
    const place = isOwn ? {} : {folder: folder.id};

    return (
        <>
            <Place icon={icon} name={name} place={place} depth={depth} isCurrent={folder.id === pathIds.at(-1)}>
                {(folder.folderCount ?? children?.length) > 0 && (
                    <IconButton
                        icon={isOpen ? 'chevron-down' : 'chevron-forward'}
                        size={15}
                        color="muted"
                        label={t('foldersIn', {name})}
                        aria-expanded={isOpen}
                        onPress={() => setChosen(!isOpen)}
                    />
                )}
            </Place>
            {shown.map((child) => (
                <Branch key={child.id} folder={child} pathIds={pathIds} depth={depth + 1} />
            ))}
            {isOpen && children?.length > shown.length && (
                <Place icon="ellipsis-horizontal" name={t('showAll')} place={place} depth={depth + 1} />
            )}
        </>
    );
}

function Place({icon, color = 'primary', name, place, isCurrent, depth = 0, children}) {
    const colors = useColors();
    const paddingLeft = space.md + Math.min(depth, DEEPEST_INDENT) * 14;
    return (
        <View style={[styles.place, isCurrent && {backgroundColor: colors.primarySoft}]}>
            <Touchable
                selected={isCurrent}
                onPress={() => isCurrent || goTo(place)}
                style={[styles.main, {paddingLeft}]}
            >
                <Icon name={icon} size={19} color={color} />
                <Text
                    variant="callout"
                    weight={isCurrent ? 'semibold' : 'regular'}
                    numberOfLines={1}
                    style={styles.name}
                >
                    {name}
                </Text>
            </Touchable>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    places: {paddingHorizontal: space.sm},
    heading: {flexShrink: 0, paddingHorizontal: space.md, paddingTop: space.lg, paddingBottom: space.xs},
    place: {flexDirection: 'row', borderRadius: radius.control},
    main: {
        flex: 1,
        minHeight: TOUCH,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        borderRadius: radius.control,
    },
    name: {flex: 1},
});
