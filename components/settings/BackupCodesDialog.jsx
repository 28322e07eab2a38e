import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {utf8Bytes} from '@/common/mime/bytes';
import {Button, copyText, Dialog, present, radius, space, Text, useColors} from '@/components/ui';
import {discardFile, fileFromBytes} from '@/helpers/files/files';
import {saveFile} from '@/helpers/files/handOver';

export function showBackupCodes({backupCodes}) {
    present(BackupCodesDialog, {codes: backupCodes});
}

// They are shown only once, so a stray press outside does not close it.
function BackupCodesDialog({codes, onDone}) {
    const {t} = useTranslation('settings');
    const colors = useColors();
    const text = codes.join('\n');

    function save() {
        const file = fileFromBytes({
            name: 'letterlock-backup-codes.txt',
            mime: 'text/plain',
            bytes: utf8Bytes(`${text}\n`),
        });
        return saveFile(file).finally(() => discardFile(file));
    }

    return (
        <Dialog
            title={t('backupCodes.title')}
            message={t('backupCodes.message')}
            actions={[{label: t('backupCodes.kept'), onPress: onDone, primary: true}]}
        >
            <View role="list" style={[styles.codes, {backgroundColor: colors.background}]}>
                {codes.map((code) => (
                    <Text key={code} role="listitem" variant="mono" selectable center style={styles.half}>
                        {code}
                    </Text>
                ))}
            </View>
            <View style={styles.buttons}>
                <Button
                    small
                    variant="plain"
                    icon="copy-outline"
                    title={t('copy')}
                    onPress={() => copyText(text)}
                    style={styles.half}
                />
                <Button
                    small
                    variant="plain"
                    icon="download-outline"
                    title={t('save')}
                    onPress={save}
                    style={styles.half}
                />
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    codes: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, padding: space.md, borderRadius: radius.control},
    half: {flexGrow: 1, minWidth: '50%'},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', marginVertical: -space.sm},
});
