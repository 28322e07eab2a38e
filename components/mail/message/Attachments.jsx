import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HAIRLINE, IconButton, ListRow, ProgressBar, radius, showActions, space, useColors} from '@/components/ui';
import {canShare, openFile, saveFile, shareFile} from '@/helpers/files/handOver';
import {formatSize} from '@/helpers/format';
import {attachmentFile} from '@/helpers/mail/content';
import {decryptedFile, isEncryptedFile} from '@/helpers/mail/encrypted/files';
import {useAccount} from '@/hooks/useAccount';

export default function Attachments({message, files}) {
    const {t} = useTranslation('mail');
    return (
        <View role="group" aria-label={t('attachments')} style={styles.all}>
            {files.map((part) => (
                <Attachment key={part.id} message={message} part={part} />
            ))}
        </View>
    );
}

function Attachment({message, part}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const colors = useColors();
    const [progress, setProgress] = useState(null);
    const {name} = part;

    const fetchThen = (handOver) => async () => {
        if (progress !== null) return;
        setProgress(0);
        const file = await attachmentFile(account, message, part, {onProgress: setProgress}).finally(() =>
            setProgress(null),
        );
        await handOver(file);
    };
    async function open(file) {
        const readable = isEncryptedFile(part) ? await decryptedFile(account, message, file) : file;
        if (readable) await openFile(readable);
    }
    const others = [canShare && {icon: 'share-outline', label: t('share'), onPress: fetchThen(shareFile)}];

    return (
        <View style={[styles.card, {borderColor: colors.border}]}>
            <ListRow
                icon={isEncryptedFile(part) ? 'document-lock-outline' : 'document-outline'}
                title={name}
                subtitle={formatSize(part.size)}
                lines={2}
                onPress={fetchThen(open)}
                right={
                    <>
                        <IconButton
                            icon="download-outline"
                            size={21}
                            label={t('saveNamed', {name})}
                            onPress={fetchThen(saveFile)}
                        />
                        <IconButton
                            icon="ellipsis-horizontal"
                            size={19}
                            color="muted"
                            label={t('fileActions')}
                            onPress={() => showActions({title: name, actions: others})}
                        />
                    </>
                }
            />
            {progress > 0 && <ProgressBar value={progress} style={styles.progress} />}
        </View>
    );
}

const styles = StyleSheet.create({
    all: {padding: space.lg, paddingTop: space.sm, gap: space.sm, flexDirection: 'row', flexWrap: 'wrap'},
    card: {width: 380, maxWidth: '100%', borderWidth: HAIRLINE, borderRadius: radius.card, overflow: 'hidden'},
    progress: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
