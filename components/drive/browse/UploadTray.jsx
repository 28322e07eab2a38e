import {useIsFocused} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button, HAIRLINE, Icon, IconButton, ProgressBar, space, Text, TOUCH, useColors} from '@/components/ui';
import {UPLOAD} from '@/helpers/drive/sending';
import {errorText} from '@/helpers/errorText';
import {formatSize} from '@/helpers/format';
import {useAccount} from '@/hooks/useAccount';
import {useOnline} from '@/hooks/useOnline';
import {useQueue} from '@/hooks/useQueue';

// The tray is drawn again at each step of progress. The others move up as these finish.
const MOST_SHOWN = 12;

const hasFailed = ({status}) => status === 'failed';

/** The uploads that are under way, waiting or refused. */
export default function UploadTray() {
    return useIsFocused() ? <Uploads /> : null;
}

function Uploads() {
    const {t} = useTranslation('drive');
    const {queue} = useAccount();
    const colors = useColors();
    const online = useOnline();
    const uploads = useQueue(UPLOAD);
    if (uploads.length === 0) return null;

    const failed = uploads.filter(hasFailed);
    const pending = uploads.filter((upload) => !hasFailed(upload));
    const count = pending.length;
    const summary = [
        count > 0 && (online ? t('uploads.running', {count}) : t('uploads.queued', {count})),
        failed.length > 0 && t('uploads.failed', {count: failed.length}),
    ];
    // From the end, so that no waiting upload starts when the running one stops.
    const cancelAll = () => Promise.all([...uploads].reverse().map(({id}) => queue.remove(id)));

    return (
        <View
            role="region"
            aria-label={t('uploads.title')}
            style={[styles.tray, {backgroundColor: colors.background, borderColor: colors.divider}]}
        >
            <View style={styles.line}>
                <Text variant="callout" weight="semibold" style={styles.grows}>
                    {summary.filter(Boolean).join(' · ')}
                </Text>
                {uploads.length > 1 && (
                    <Button small variant="plain" title={t('uploads.cancelAll')} onPress={cancelAll} />
                )}
            </View>
            <ScrollView style={styles.list}>
                {[...pending.slice(0, 1), ...failed, ...pending.slice(1)].slice(0, MOST_SHOWN).map((upload) => (
                    <Upload key={upload.id} upload={upload} online={online} />
                ))}
            </ScrollView>
        </View>
    );
}

function Upload({upload, online}) {
    const {t} = useTranslation('drive');
    const {queue} = useAccount();
    const {
        id,
        status,
        progress,
        error,
        payload: {name, size},
    } = upload;
    const failed = hasFailed(upload);
    const state = {
        failed: failed && errorText(error),
        running: t('uploads.progress', {done: formatSize(size * progress), total: formatSize(size)}),
        waiting: `${formatSize(size)} · ${online ? t('uploads.waiting') : t('uploads.offline')}`,
    };

    return (
        <View style={[styles.line, styles.upload]}>
            <Icon
                name={failed ? 'alert-circle-outline' : 'cloud-upload-outline'}
                color={failed ? 'error' : 'primary'}
            />
            <View style={[styles.grows, styles.texts]}>
                <Text variant="callout" numberOfLines={1} ellipsizeMode="middle">
                    {name}
                </Text>
                {status === 'running' && <ProgressBar value={progress} label={name} />}
                <Text variant="caption" color={failed ? 'error' : 'muted'}>
                    {state[status]}
                </Text>
            </View>
            {failed && (
                <IconButton
                    icon="refresh-outline"
                    size={20}
                    label={t('uploads.retry', {name})}
                    onPress={() => queue.retry(id)}
                />
            )}
            <IconButton
                icon="close"
                size={20}
                color="muted"
                label={t('uploads.cancel', {name})}
                onPress={() => queue.remove(id)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    tray: {borderTopWidth: HAIRLINE},
    list: {flexGrow: 0, maxHeight: 132},
    line: {minHeight: TOUCH, paddingLeft: space.lg, paddingRight: space.xs, flexDirection: 'row', alignItems: 'center'},
    upload: {paddingBottom: space.sm},
    grows: {flex: 1},
    texts: {paddingLeft: space.md, gap: 2},
});
