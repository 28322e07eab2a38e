import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {dataAddress} from '@/common/html/pictures';
import MessageBody from '@/components/mail/MessageBody';
import {Divider, IconButton, showSnackbar, space, Text} from '@/components/ui';
import {withQuoteToEdit} from '@/helpers/compose/body';
import {focusEditor, setContent} from './BodyEditor';

/** The message that is answered or forwarded. While its encryption is locked, `cover` stands in its place. */
export default function Quote({form, files, editor, cover}) {
    const {t} = useTranslation('compose');
    const [quote, attachments] = useWatch({control: form.control, name: ['quote', 'attachments']});
    const pictures = useMemo(() => attachments.filter(({contentId}) => contentId), [attachments]);
    const images = useMemo(
        () =>
            Object.fromEntries(pictures.map(({id, contentId, mime}) => [contentId, dataAddress(mime, files.get(id))])),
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

    function setTyped(html) {
        form.setValue('html', html);
        setContent(editor, html);
    }

    function editQuote() {
        const html = form.getValues('html');
        function undo() {
            setTyped(html);
            setQuote(quote, pictures);
        }
        setTyped(withQuoteToEdit({html, quote}));
        setQuote('', []);
        focusEditor(editor);
        showSnackbar(t('quoteEditable'), {action: {label: t('undo'), onPress: undo}});
    }

    if (!quote) return null;
    return (
        <View>
            <Divider />
            <View style={styles.line}>
                <Text variant="footnote" weight="medium" color="muted" style={styles.text}>
                    {t('quotedText')}
                </Text>
                {!cover && (
                    <IconButton
                        icon="create-outline"
                        size={18}
                        color="muted"
                        label={t('editQuote')}
                        onPress={editQuote}
                    />
                )}
                <IconButton icon="close" size={18} color="muted" label={t('removeQuote')} onPress={removeQuote} />
            </View>
            {cover || <MessageBody html={quote} images={images} />}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs},
    text: {flex: 1},
});
