import {toBase64} from '@exodus/bytes/base64.js';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MessageBody from '@/components/mail/MessageBody';
import {Button, Divider, IconButton, showSnackbar, space, Text} from '@/components/ui';
import {useLock} from '@/hooks/keys/useLock';

/** What follows the typed text: the signature and the quote. Each can be taken off this one message. */
export default function Appendices({form, files}) {
    const {t} = useTranslation('compose');
    const {unlocked, requestUnlock} = useLock();
    const [signature, quote, attachments, sourceEncryption] = useWatch({
        control: form.control,
        name: ['signature', 'quote', 'attachments', 'sourceEncryption'],
    });
    const pictures = useMemo(() => attachments.filter(({contentId}) => contentId), [attachments]);
    const images = useMemo(
        () =>
            Object.fromEntries(
                pictures.map(({id, contentId, mime}) => [
                    contentId,
                    `data:${encodeURI(mime)};base64,${toBase64(files.get(id))}`,
                ]),
            ),
        [pictures, files],
    );

    function setQuote(html, its) {
        form.setValue('quote', html);
        form.setValue('attachments', [...form.getValues('attachments').filter(({contentId}) => !contentId), ...its]);
    }

    function removeQuote() {
        setQuote('', []);
        showSnackbar(t('quoteRemoved'), {action: {label: t('undo'), onPress: () => setQuote(quote, pictures)}});
    }

    function removeSignature() {
        form.setValue('signature', '');
        showSnackbar(t('signatureRemoved'), {
            action: {label: t('undo'), onPress: () => form.setValue('signature', signature)},
        });
    }

    return (
        <View style={styles.appendices}>
            {Boolean(signature) && (
                <View style={styles.line}>
                    <Text color="muted" style={styles.text}>{`-- \n${signature}`}</Text>
                    <IconButton
                        icon="close"
                        size={18}
                        color="muted"
                        label={t('removeSignature')}
                        onPress={removeSignature}
                    />
                </View>
            )}
            {Boolean(quote) && (
                <View>
                    <Divider />
                    <View style={styles.line}>
                        <Text variant="footnote" weight="medium" color="muted" style={styles.text}>
                            {t('quotedText')}
                        </Text>
                        <IconButton
                            icon="close"
                            size={18}
                            color="muted"
                            label={t('removeQuote')}
                            onPress={removeQuote}
                        />
                    </View>
                    {sourceEncryption && !unlocked ? (
                        <Button
                            variant="plain"
                            icon="lock-closed-outline"
                            title={t('showQuote')}
                            onPress={requestUnlock}
                        />
                    ) : (
                        <MessageBody html={quote} images={images} />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    appendices: {gap: space.lg},
    line: {flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs},
    text: {flex: 1},
});
