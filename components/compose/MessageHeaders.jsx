import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BareInput, Button, CONTROL_HEIGHT, Field, Icon, showActions, space, Text, Touchable} from '@/components/ui';
import {sendersIn} from '@/helpers/compose/senders';
import {useMailboxes} from '@/hooks/mail/useMailboxes';
import HeaderLine from './HeaderLine';
import RecipientField from './RecipientField';

/** To, Cc, Bcc, From and Subject. `onDone` is called when Enter is pressed in the last of them. */
export default function MessageHeaders({form, autoFocus, onDone}) {
    const {t} = useTranslation('compose');
    const [showsCopies, setShowsCopies] = useState(() =>
        form.getValues(['cc', 'bcc']).some(({chosen, typed}) => chosen.length > 0 || typed),
    );
    const needsKeys = useWatch({control: form.control, name: 'security'}) === 'encrypted';
    const recipients = (name, next) => ({
        form,
        name,
        as: RecipientField,
        label: t(name),
        needsKeys,
        onNext: () => form.setFocus(next),
    });
    const copies = (
        <Button small variant="plain" title={t('ccBcc')} onPress={() => setShowsCopies(true)} style={styles.copies} />
    );

    return (
        <>
            <Field
                {...recipients('to', showsCopies ? 'cc' : 'subject')}
                autoFocus={autoFocus}
                right={!showsCopies && copies}
            />
            {showsCopies && <Field {...recipients('cc', 'bcc')} />}
            {showsCopies && <Field {...recipients('bcc', 'subject')} />}
            <FromLine form={form} />
            <Field form={form} name="subject" as={SubjectLine} label={t('subject')} onSubmitEditing={onDone} />
        </>
    );
}

function FromLine({form}) {
    const {t} = useTranslation('compose');
    const {address} = useWatch({control: form.control, name: 'from'});
    const senders = sendersIn(useMailboxes().data ?? []);

    function choose({mailboxId, from, signature}) {
        if (mailboxId !== form.getValues('mailboxId')) form.setValue('signature', signature);
        form.setValue('mailboxId', mailboxId);
        form.setValue('from', from);
    }

    const actions = senders.map((sender) => ({
        label: sender.from.address,
        subtitle: sender.from.name,
        selected: sender.from.address === address,
        onPress: () => choose(sender),
    }));
    const shown = (
        <Text numberOfLines={1} style={styles.address}>
            {address}
        </Text>
    );
    return (
        <HeaderLine label={t('from')}>
            {senders.length > 1 ? (
                <Touchable
                    label={t('fromAddress', {address})}
                    onPress={() => showActions({title: t('sendFrom'), actions})}
                    style={styles.from}
                >
                    {shown}
                    <Icon name="chevron-expand" size={16} color="muted" />
                </Touchable>
            ) : (
                shown
            )}
        </HeaderLine>
    );
}

function SubjectLine({label, error, ...input}) {
    const [focused, setFocused] = useState(false);
    return (
        <HeaderLine {...{label, error, focused}}>
            <BareInput
                {...input}
                label={label}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                autoComplete="off"
                enterKeyHint="next"
                style={styles.subject}
            />
        </HeaderLine>
    );
}

const styles = StyleSheet.create({
    copies: {marginTop: 2, marginRight: -space.sm, paddingHorizontal: space.sm},
    from: {
        minHeight: CONTROL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.sm,
    },
    address: {flexShrink: 1},
    subject: {minHeight: CONTROL_HEIGHT, padding: 0},
});
