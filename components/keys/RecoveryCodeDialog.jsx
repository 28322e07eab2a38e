import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';
import {utf8Bytes} from '@/common/mime/bytes';
import {
    Button,
    copyText,
    Dialog,
    Field,
    FormDialog,
    radius,
    showSnackbar,
    space,
    Text,
    useColors,
    VERBATIM,
} from '@/components/ui';
import {normalizeRecoveryCode} from '@/helpers/crypto/recoveryCode';
import {discardHandedFiles} from '@/helpers/files/handOver';
import {saveRecovery} from '@/helpers/keys/ownKeys';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import {handOut} from './keyFileActions';

/** Shows a new code, and saves it only once the user has typed it back. */
export default function RecoveryCodeDialog({account, passphrase, code, recovery, onDone}) {
    const {t} = useTranslation('keys');
    const colors = useColors();
    const [confirming, setConfirming] = useState(false);
    const cancel = () => onDone(false);

    const isRight = (typed) => normalizeRecoveryCode(typed) === normalizeRecoveryCode(code);
    const form = useZodForm(z.object({typed: z.string().refine(isRight, 'wrong_recovery_code')}), {typed: ''});
    const submit = useSubmit(form, async () => {
        await saveRecovery(account, passphrase, recovery);
        showSnackbar(t('recovery.saved'));
        onDone(true);
    });

    async function saveAsFile() {
        const bytes = utf8Bytes(`${t('recovery.fileHeading', {address: account.address})}\n\n${code}\n`);
        // The code opens the keys, so not even the share sheet's copy may stay.
        await handOut({name: `${account.address}-recovery.txt`, mime: 'text/plain', bytes}).finally(discardHandedFiles);
    }

    if (confirming) {
        return (
            <FormDialog
                form={form}
                title={t('recovery.confirm.title')}
                message={t('recovery.confirm.message')}
                onSubmit={submit}
                onClose={cancel}
            >
                <Field
                    form={form}
                    name="typed"
                    label={t('recovery.code')}
                    autoFocus
                    autoComplete="off"
                    onSubmitEditing={submit}
                    {...VERBATIM}
                />
                <Button small variant="plain" title={t('recovery.showAgain')} onPress={() => setConfirming(false)} />
            </FormDialog>
        );
    }
    const actions = [
        {label: t('cancel'), onPress: cancel},
        {label: t('continue'), onPress: () => setConfirming(true), primary: true},
    ];
    return (
        <Dialog
            title={t('recovery.show.title')}
            message={t('recovery.show.message')}
            actions={actions}
            onClose={cancel}
        >
            <Text selectable center variant="mono" style={[styles.code, {backgroundColor: colors.fill}]}>
                {code.replace(/^(.{19})-/, '$1\n')}
            </Text>
            <View style={styles.buttons}>
                <Button small variant="plain" icon="copy-outline" title={t('copy')} onPress={() => copyText(code)} />
                <Button
                    small
                    variant="plain"
                    icon="download-outline"
                    title={t('exportKey.save')}
                    onPress={saveAsFile}
                />
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    code: {padding: space.md, borderRadius: radius.control, fontSize: 17, lineHeight: 28, overflow: 'hidden'},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -space.sm},
});
