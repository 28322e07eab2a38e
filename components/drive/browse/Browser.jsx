import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton, List, QueryState, Screen, SectionTitle, showActions, space, useAtLeast} from '@/components/ui';
import {refreshDrive} from '@/helpers/drive/queries';
import {useSelection} from '@/hooks/useSelection';
import {useAccount} from '@/hooks/useAccount';
import {useAndroidBack} from '@/hooks/useAndroidBack';
import {useShortcuts} from '@/hooks/useShortcuts';
import ItemRow from './ItemRow';
import SelectionBar from './SelectionBar';
import {ColumnHeadings, useSortAction} from './sorting';
import UploadTray from './UploadTray';

const keyOf = ({id, heading}) => id ?? heading;
const typeOf = ({kind = 'heading'}) => kind;

/**
 * A screen that lists files and folders, and acts on several at once.
 * @param props.query its `data` are items, perhaps with `{heading}` between them
 * @param props.menu more actions for the screen's menu
 * @param props.above what stands above the list; `overlay` lies on top of it, except while selecting
 */
export default function Browser({query, sortable, menu = [], above, overlay, empty, below, openId, onOpen, ...screen}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const asTable = useAtLeast('laptop') && !openId;
    const sortAction = useSortAction();
    const items = useMemo(() => query.data?.filter(({id}) => id) ?? [], [query.data]);
    const selection = useSelection(items);
    const {ids, rows: chosen, toggle, end} = selection;
    const refresh = () => refreshDrive(account);

    const renderItem = useCallback(
        ({item}) =>
            item.heading ? (
                <SectionTitle style={styles.heading}>{item.heading}</SectionTitle>
            ) : (
                <ItemRow
                    item={item}
                    asTable={asTable}
                    isOpen={item.id === openId}
                    checked={ids?.has(item.id)}
                    onOpen={onOpen}
                    onToggle={toggle}
                />
            ),
        [asTable, openId, ids, onOpen, toggle],
    );

    const selecting = ids && {
        large: false,
        title: t('selected', {count: chosen.length}),
        subtitle: undefined,
        left: <IconButton icon="close" label={t('done')} onPress={end} />,
        actions: [{label: t('selectAll'), onPress: selection.selectAll}],
        footer: <SelectionBar items={items} chosen={chosen} onActed={end} />,
    };

    const moreActions = [
        items.length > 0 && {icon: 'checkmark-circle-outline', label: t('select'), onPress: selection.selectNone},
        {icon: 'refresh-outline', label: t('refresh'), onPress: refresh},
        ...menu,
    ];
    const actions = [
        sortable && !asTable && sortAction,
        {
            icon: 'ellipsis-horizontal-circle-outline',
            label: t('more'),
            onPress: () => showActions({title: screen.title, actions: moreActions}),
        },
    ];
    useAndroidBack(ids && end);
    useShortcuts([{keys: 'a', label: t('selectAll'), run: selection.selectAll}, ids && {keys: 'escape', run: end}]);

    return (
        <Screen plain actions={actions} footer={<UploadTray />} pageTitle={screen.title} {...screen} {...selecting}>
            {above}
            {sortable && asTable && items.length > 0 && <ColumnHeadings />}
            <QueryState query={query}>
                {(rows) => (
                    <List
                        data={rows}
                        renderItem={renderItem}
                        keyExtractor={keyOf}
                        getItemType={typeOf}
                        onRefresh={refresh}
                        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
                        ListFooterComponent={below}
                        empty={empty}
                        fabSpace
                    />
                )}
            </QueryState>
            {!ids && overlay}
        </Screen>
    );
}

const styles = StyleSheet.create({
    heading: {paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs},
});
