import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LabelChips} from '@/components/labels';
import {Box, Divider, Icon, space, Text, tickable, TOUCH, Touchable, useColors} from '@/components/ui';
import {isFolder, mayWrite, nameOf} from '@/helpers/drive/items';
import {canShare, saveFile, shareFile} from '@/helpers/files/handOver';
import {formatListDate, formatSize} from '@/helpers/format';
import {useAccount} from '@/hooks/useAccount';
import {handOver} from '../actions/handOver';
import {showItemMenu} from '../actions/menus';
import ItemTile from '../ItemTile';
import RowButton from './RowButton';

const TILE = 40;
export const NAME_INSET = space.lg + TILE + space.md;

/** The widths of a table's columns, which its heading shares. */
export const columns = StyleSheet.create({
    date: {width: 132},
    size: {width: 92},
    buttons: {width: (canShare ? 3 : 2) * TOUCH},
});

/**
 * @param props.checked undefined unless the list is selecting
 * @param props.asTable whether there is room for columns
 */
function ItemRow({item, asTable, isOpen, checked, onOpen, onToggle}) {
    const {t} = useTranslation('drive');
    const colors = useColors();
    const selecting = checked !== undefined;
    const date = formatListDate(item.updatedAt);
    const size = isFolder(item) ? item.itemCount >= 0 && t('items', {count: item.itemCount}) : formatSize(item.size);
    const buttonsRoom = asTable ? columns.buttons : {width: selecting || isFolder(item) ? TOUCH : 2 * TOUCH};
    const facts = [!asTable && size, item.workspaceName ?? (!asTable && date), item.folderName].filter(Boolean);

    return (
        <Box style={(checked ?? isOpen) && {backgroundColor: colors.primarySoft}}>
            <Touchable
                {...tickable(checked)}
                onPress={() => (selecting ? onToggle(item) : onOpen(item))}
                onLongPress={() => onToggle(item)}
                style={[styles.main, asTable && styles.denser]}
            >
                <ItemTile item={item} size={TILE} />
                <Box style={[styles.texts, asTable && styles.beforeColumns]}>
                    <Box style={styles.line}>
                        <Text numberOfLines={1} ellipsizeMode="middle" style={styles.shrinks}>
                            {nameOf(item)}
                        </Text>
                        {Boolean(item.keyFolderId) && !isFolder(item) && (
                            <Icon name="lock-closed" size={13} color="success" label={t('encrypted.title')} />
                        )}
                        {Boolean(item.publicToken) && (
                            <Icon name="link" size={16} color="primary" label={t('link.has')} />
                        )}
                        {asTable && (
                            <LabelChips scope="drive" labelIds={item.labelIds} most={3} style={styles.labels} />
                        )}
                    </Box>
                    {facts.length > 0 && (
                        <Box style={[styles.line, styles.wraps]}>
                            <Text variant="footnote" color="muted" numberOfLines={1} style={styles.facts}>
                                {facts.join(' · ')}
                            </Text>
                            {!asTable && (
                                <LabelChips scope="drive" labelIds={item.labelIds} most={1} style={styles.labels} />
                            )}
                        </Box>
                    )}
                </Box>
                {asTable && (
                    <Text variant="callout" color="muted" numberOfLines={1} style={columns.date}>
                        {date}
                    </Text>
                )}
                {asTable && (
                    <Text variant="callout" color="muted" numberOfLines={1} style={columns.size}>
                        {size}
                    </Text>
                )}
                <Box style={[styles.tick, buttonsRoom]}>
                    {selecting && (
                        <Icon
                            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                            size={24}
                            color={checked ? 'primary' : 'faint'}
                        />
                    )}
                </Box>
            </Touchable>
            {!selecting && <Buttons item={item} asTable={asTable} t={t} />}
            {DIVIDER}
        </Box>
    );
}

function Buttons({item, asTable, t}) {
    const account = useAccount();
    const name = nameOf(item);
    const isFile = !isFolder(item);
    const pass = (receive) => () => handOver(account, [item], receive);

    // A narrow row has room for one of Share and Download; its menu has both.
    return (
        <Box style={styles.buttons}>
            {isFile && canShare && (
                <RowButton icon="share-outline" size={21} label={t('shareNamed', {name})} onPress={pass(shareFile)} />
            )}
            {isFile && (asTable || !canShare) && (
                <RowButton
                    icon="download-outline"
                    size={21}
                    label={t('downloadNamed', {name})}
                    onPress={pass(saveFile)}
                />
            )}
            {(isFile || mayWrite(item)) && (
                <RowButton
                    icon="ellipsis-horizontal"
                    size={20}
                    color="muted"
                    label={t('actionsFor', {name})}
                    onPress={() => showItemMenu(account, item)}
                />
            )}
        </Box>
    );
}

export default memo(ItemRow);

const styles = StyleSheet.create({
    main: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.lg,
        paddingRight: space.xs,
        paddingVertical: 10,
    },
    denser: {paddingVertical: 7},
    texts: {flex: 1, paddingLeft: space.md, paddingRight: space.xs, gap: 1},
    beforeColumns: {paddingRight: space.xl},
    line: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 20},
    wraps: {flexWrap: 'wrap', rowGap: 2},
    shrinks: {flexShrink: 1},
    facts: {maxWidth: '100%'},
    labels: {flexWrap: 'nowrap', overflow: 'hidden'},
    // They lie on the row, because a button must not hold others.
    buttons: {position: 'absolute', top: 0, bottom: 0, right: space.xs, flexDirection: 'row', alignItems: 'center'},
    tick: {alignItems: 'flex-end', paddingHorizontal: 10},
    divider: {position: 'absolute', left: NAME_INSET, right: 0, bottom: 0},
});

const DIVIDER = <Divider style={styles.divider} />;
