import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {openPgpFiles, saveToDrive} from '@/components/drive';
import {handOverOnce} from '@/components/drive/actions/handOver';
import ItemTile from '@/components/drive/ItemTile';
import {HAIRLINE, IconButton, ListRow, ProgressBar, radius, showActions, space, useColors} from '@/components/ui';
import {isLoosePgp} from '@/helpers/drive/items';
import {canShare, openFile, saveFile, shareFile} from '@/helpers/files/handOver';
import {formatSize} from '@/helpers/format';
import {attachmentFile} from '@/helpers/mail/content';
import {isSealed} from '@/helpers/mail/rows';
import {useAccount} from '@/hooks/useAccount';

export function Attachments({message, files, onOpenMessage}) {
    const {t} = useTranslation('mail');
    return (
        <View role="group" aria-label={t('attachments')} style={styles.all}>
            {files.map((part) => (
                <Attachment key={part.id} message={message} part={part} onOpenMessage={onOpenMessage} />
            ))}
        </View>
    );
}

function Attachment({message, part, onOpenMessage}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const colors = useColors();
    const [progress, setProgress] = useState(null);
    const {name} = part;
    // A long name is cut off, but what kind of file it is must show.
    const extension = /\.(\w{1,8})$/.exec(name)?.[1].toUpperCase();

    function fetchFile() {
        setProgress(0);
        return attachmentFile(account, message, part, {onProgress: setProgress}).finally(() => setProgress(null));
    }
    const fetchThen = (receive) => async () => progress === null && handOverOnce(await fetchFile(), receive);
    const open = fetchThen(isLoosePgp(part) ? (file) => openPgpFiles(account, [file]) : openFile);
    const keep = () => saveToDrive(account, async () => [await fetchFile()], {wasEncrypted: isSealed(message)});
    const others = [
        canShare && {icon: 'share-outline', label: t('share'), onPress: fetchThen(shareFile)},
        {icon: 'cloud-upload-outline', label: t('drive:picker.saveTitle'), onPress: keep},
    ];

    return (
        <View style={[styles.card, {borderColor: colors.border}]}>
            <ListRow
                left={<ItemTile item={part} />}
                title={name}
                subtitle={[extension, formatSize(part.size)].filter(Boolean).join(' · ')}
                lines={1}
                onPress={part.mime === 'message/rfc822' ? () => onOpenMessage(part) : open}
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
                            label={t('fileActions', {name})}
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
