import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LabelChips} from '@/components/labels';
import {goBack, ListRow, QueryState, Screen, Section, Text} from '@/components/ui';
import {mayWrite, nameOf} from '@/helpers/drive/items';
import {canShare, saveFile, shareFile} from '@/helpers/files/handOver';
import {formatDateTime, formatSize} from '@/helpers/format';
import {useItem} from '@/hooks/drive/useDrive';
import {useAccount} from '@/hooks/useAccount';
import {useShortcuts} from '@/hooks/useShortcuts';
import {moveToTrash, rename} from '../actions/changing';
import {handOver} from '../actions/handOver';
import {editLabels, showItemMenu} from '../actions/menus';
import {goTo, pathOf} from '../places';
import FilePreview from './FilePreview';
import PublicLink, {mayPublish} from './PublicLink';
import Versions from './Versions';

/** A file with its details: a screen with a way `back`, or a pane with `onClose`. */
export default function FileScreen({id, back, onClose}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const query = useItem(id);
    const item = query.data;
    const leave = onClose ?? (() => goBack(back));
    const save = () => handOver(account, [item], saveFile);

    useShortcuts([
        item && {keys: 'd', label: t('download'), run: save},
        item?.movable && {keys: 'r', label: t('rename'), run: () => rename(account, item)},
        item?.movable && {keys: 'delete', label: t('delete'), run: () => moveToTrash(account, [item], leave)},
        {keys: 'escape', label: t('close'), run: leave},
    ]);

    const actions = [
        item &&
            canShare && {icon: 'share-outline', label: t('share'), onPress: () => handOver(account, [item], shareFile)},
        item && {icon: 'download-outline', label: t('download'), onPress: save},
        item && {
            icon: 'ellipsis-horizontal',
            label: t('fileActions'),
            onPress: () => showItemMenu(account, item, {onGone: leave}),
        },
        onClose && {icon: 'close', label: t('close'), color: 'muted', onPress: onClose},
    ];
    return (
        <Screen scroll title={item && nameOf(item)} back={back} actions={actions}>
            <QueryState query={query}>
                {(file) => (
                    <>
                        <FilePreview item={file} />
                        {mayPublish(file) && (
                            <Section>
                                <PublicLink item={file} />
                            </Section>
                        )}
                        <Details item={file} />
                        <Versions item={file} />
                    </>
                )}
            </QueryState>
        </Screen>
    );
}

function Details({item}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const folder = pathOf(item, t).at(-1);
    const canLabel = mayWrite(item);

    return (
        <Section title={t('details')} footer={item.keyFolderId && t('encrypted.file')}>
            <ListRow
                title={t('name')}
                value={
                    <Text selectable color="muted" style={styles.name}>
                        {nameOf(item)}
                    </Text>
                }
            />
            <ListRow title={t('size')} value={formatSize(item.size)} />
            <ListRow title={t('date')} value={formatDateTime(item.updatedAt)} />
            {Boolean(item.workspaceName) && <ListRow title={t('workspace')} value={item.workspaceName} />}
            {folder && <ListRow chevron title={t('folder')} value={folder.name} onPress={() => goTo(folder.place)} />}
            {(canLabel || item.labelIds.length > 0) && (
                <ListRow
                    title={t('labels')}
                    value={<LabelChips scope="drive" labelIds={item.labelIds} />}
                    chevron={canLabel}
                    onPress={canLabel ? () => editLabels(account, item) : undefined}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    name: {maxWidth: '100%'},
});
