import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {MAX_ATTACHMENT_BYTES} from '@/common/limits';
import {Banner, Icon, IconButton, ProgressBar, radius, space, Text, TOUCH, useColors} from '@/components/ui';
import {attachmentsFault, totalSize} from '@/helpers/compose/draft';
import {errorText} from '@/helpers/errorText';
import {formatSize} from '@/helpers/format';
import {useQueue} from '@/hooks/useQueue';

/** The files of a draft. `uploads` gives the id under which each one waits in the queue. */
export default function Attachments({form, uploads = {}, arriving, refusal, dismissRefusal}) {
    const {t} = useTranslation('compose');
    const [attachments, attachKey] = useWatch({control: form.control, name: ['attachments', 'attachKey']});
    const uploading = useQueue('draft:attach').find(({status}) => status === 'running');
    const listed = attachments.filter(({contentId}) => !contentId);
    const fault = attachmentsFault(attachments);
    if (listed.length + arriving.length === 0 && !attachKey && !refusal && !fault) return null;

    function remove(id) {
        form.setValue(
            'attachments',
            attachments.filter((other) => other.id !== id),
        );
    }

    return (
        <View style={styles.attachments}>
            {listed.map(({id, name, mime, size}) => (
                <Attachment
                    key={id}
                    icon={mime.startsWith('image/') ? 'image-outline' : 'document-outline'}
                    name={name}
                    size={size}
                    progress={uploading && uploading.id === uploads[id] ? uploading.progress : null}
                    onRemove={() => remove(id)}
                />
            ))}
            {arriving.map(({name, size}, at) => (
                <Attachment key={at} icon="document-outline" name={name} size={size} />
            ))}
            {attachKey && (
                <Attachment icon="key-outline" name={t('myKey')} onRemove={() => form.setValue('attachKey', false)} />
            )}
            {listed.length > 1 && (
                <Text variant="footnote" color="muted">
                    {t('attachedSize', {
                        size: formatSize(totalSize(attachments)),
                        most: formatSize(MAX_ATTACHMENT_BYTES),
                    })}
                </Text>
            )}
            {fault && <Banner rounded tone="error" message={errorText(fault)} />}
            {refusal && (
                <Banner
                    rounded
                    tone="error"
                    title={t('notAttached', {names: refusal.names.join(', ')})}
                    message={refusal.reason}
                    onDismiss={dismissRefusal}
                />
            )}
        </View>
    );
}

function Attachment({icon, name, size, progress = null, onRemove}) {
    const {t} = useTranslation('compose');
    const colors = useColors();
    return (
        <View style={[styles.attachment, {borderColor: colors.divider}]}>
            <Icon name={icon} color="primary" />
            <View style={styles.texts}>
                <Text variant="callout" weight="medium" numberOfLines={1} ellipsizeMode="middle">
                    {name}
                </Text>
                {progress !== null && <ProgressBar value={progress} label={t('uploading', {name})} />}
            </View>
            {size !== undefined && (
                <Text variant="footnote" color="muted">
                    {formatSize(size)}
                </Text>
            )}
            {onRemove ? (
                <IconButton icon="close" size={18} color="muted" label={t('removeNamed', {name})} onPress={onRemove} />
            ) : (
                <ActivityIndicator aria-label={t('loading')} color={colors.muted} style={styles.spinner} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    attachments: {paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm},
    attachment: {
        paddingLeft: space.md,
        borderWidth: 1,
        borderRadius: radius.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
    },
    texts: {flex: 1, gap: space.xs},
    spinner: {width: TOUCH, height: TOUCH},
});
