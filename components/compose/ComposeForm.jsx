import {useNavigation} from 'expo-router';
import {useEffect, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {Button, FormError, goBack, HAIRLINE, IconButton, Screen, space, useColors} from '@/components/ui';
import {typedHtml} from '@/helpers/compose/body';
import {addressesOf, sendableDraft} from '@/helpers/compose/draft';
import {queueMail} from '@/helpers/compose/outbox';
import {whenUnlocked} from '@/helpers/compose/unlocking';
import {reportFailure} from '@/helpers/notices';
import {useAttachments} from '@/hooks/compose/useAttachments';
import {useAutosave} from '@/hooks/compose/useAutosave';
import {useUndoSeconds} from '@/hooks/compose/useUndoSeconds';
import {useLock} from '@/hooks/keys/useLock';
import {useRecipientKeys} from '@/hooks/keys/useRecipientKeys';
import {useAccount} from '@/hooks/useAccount';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import {useOnline} from '@/hooks/useOnline';
import {useShortcuts} from '@/hooks/useShortcuts';
import Attachments from './Attachments';
import BodyEditor, {focusEditor, useBodyEditor} from './BodyEditor';
import {showAttachMenu, showMoreMenu} from './menus';
import MessageHeaders from './MessageHeaders';
import FormatBar from './FormatBar';
import {announceSending} from './outboxActions';
import SecurityOptions from './SecurityOptions';
import Paper from './Paper';
import Quote from './Quote';
import Signature from './Signature';

const titleKey = ({answersId, forwardsId}) => (answersId ? 'reply' : forwardsId ? 'forward' : 'new');

export default function ComposeForm({draft, files, offered, isUnsaved}) {
    const {t} = useTranslation('compose');
    const {divider} = useColors();
    const account = useAccount();
    const online = useOnline();
    const navigation = useNavigation();
    const [undoSeconds] = useUndoSeconds();
    const form = useZodForm(sendableDraft, draft);
    const {autosave, record} = useAutosave(form, {files, isUnsaved});
    const {attach, ...attaching} = useAttachments(form, files, autosave.save);
    const isAddressed = draft.to.chosen.length > 0;
    const editor = useBodyEditor({
        html: form.getValues('html'),
        label: t('body'),
        autoFocus: isAddressed,
        onChange: (html) => form.setValue('html', typedHtml(html)),
        onFiles: attach,
    });
    const scroller = useRef(null);
    const scrolled = useRef(0);
    const sendAt = useRef(undefined);

    const [to, cc, bcc, security, quote] = useWatch({
        control: form.control,
        name: ['to', 'cc', 'bcc', 'security', 'quote'],
    });
    const addresses = security === 'encrypted' ? addressesOf({to, cc, bcc}) : [];
    const lacksKeys = useRecipientKeys(addresses).data?.some(({status}) => status !== 'ok') && addresses.length > 0;
    const blocked = lacksKeys || attaching.arriving.length > 0;

    const submit = useSubmit(form, async (values) => {
        const timing = {sendAt: sendAt.current, undoSeconds};
        const queue = () => queueMail(account, values, files, {...timing, isUnsaved: autosave.isDue()});
        const id = await whenUnlocked(account, () => autosave.end(queue));
        // Encrypting takes long enough for the user to have closed the screen.
        if (navigation.isFocused()) goBack();
        announceSending(account, id, {...timing, online});
    });

    function send(time) {
        sendAt.current = time;
        return blocked ? undefined : submit();
    }

    useEffect(() => {
        if (offered) reportFailure(() => attach(offered));
    }, [offered, attach]);

    useShortcuts([
        {keys: 'mod+enter', label: t('send'), run: () => send()},
        {keys: 'mod+s', label: t('saveDraft'), run: autosave.save},
    ]);

    const {unlocked, requestUnlock} = useLock();
    const cover = Boolean(draft.sourceEncryption) && !unlocked && (
        <Button variant="plain" icon="lock-closed-outline" title={t('showQuote')} onPress={requestUnlock} />
    );
    // Once the quote is gone from its own place, its words may be in the editor.
    const coversEditor = cover && !quote;

    const footer = (
        <>
            <View style={styles.failure}>
                <FormError form={form} />
            </View>
            <View style={[styles.tools, {borderColor: divider}]}>
                <IconButton
                    icon="attach"
                    size={25}
                    label={t('attach.title')}
                    onPress={() => showAttachMenu({account, form, attach})}
                />
                <FormatBar editor={editor} />
            </View>
        </>
    );
    return (
        <Paper onFiles={attach}>
            <Screen
                plain
                title={t(`titles.${titleKey(draft.thread)}`)}
                subtitle={record?.row && (record.unsavedEdition && !online ? t('savedOnDevice') : t('draftSaved'))}
                left={<IconButton icon="close" size={25} label={t('close')} onPress={() => goBack()} />}
                actions={[
                    {
                        icon: 'ellipsis-horizontal',
                        label: t('more'),
                        onPress: () => showMoreMenu({account, form, autosave, blocked, send}),
                    },
                    {
                        label: t('send'),
                        primary: true,
                        disabled: blocked,
                        loading: form.formState.isSubmitting,
                        onPress: () => send(),
                    },
                ]}
                footer={footer}
            >
                <ScrollView
                    ref={scroller}
                    onScroll={({nativeEvent}) => (scrolled.current = nativeEvent.contentOffset.y)}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <MessageHeaders form={form} autoFocus={!isAddressed} onDone={() => focusEditor(editor)} />
                    <SecurityOptions {...{form, addresses, lacksKeys}} onChanged={autosave.save} />
                    <Attachments form={form} uploads={record?.uploads} {...attaching} />
                    {coversEditor ? (
                        cover
                    ) : (
                        <BodyEditor
                            editor={editor}
                            label={t('body')}
                            minHeight={128}
                            onGrow={(growth) => scroller.current.scrollTo({y: scrolled.current + growth})}
                        />
                    )}
                    <Signature form={form} />
                    <Quote {...{form, files, editor, cover}} />
                    <Pressable aria-hidden tabIndex={-1} onPress={() => focusEditor(editor)} style={styles.rest} />
                </ScrollView>
            </Screen>
        </Paper>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1},
    rest: {flexGrow: 1, minHeight: space.xl, cursor: 'auto'},
    failure: {paddingHorizontal: space.sm, paddingBottom: space.xs},
    tools: {flexDirection: 'row', paddingHorizontal: space.xs, paddingVertical: 2, borderTopWidth: HAIRLINE},
});
