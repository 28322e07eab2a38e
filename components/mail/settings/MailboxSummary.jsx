import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {mailboxChanges} from '@/common/mail/schemas';
import {allows} from '@/common/workspaces/rights';
import {ListRow, prompt, Section, SwitchRow} from '@/components/ui';
import {useMailboxActions} from '@/hooks/mail/useMailboxSettings';
import {useNotificationPermission} from '@/hooks/mail/useNotificationPermission';

/** A mailbox's signature and notifications. Among other settings it has a heading and a way to the rest. */
export default function MailboxSummary({mailbox, alone}) {
    const {t} = useTranslation('mail');
    const {update} = useMailboxActions(mailbox);
    const {permission, request} = useNotificationPermission();

    async function setNotify(notify) {
        // A browser asks only while the press is fresh.
        await Promise.all([notify && permission === 'undetermined' && request(), update({notify})]);
    }

    const editSignature = () =>
        prompt({
            title: t('settings.signature'),
            label: t('settings.signatureText'),
            initialValue: mailbox.signature,
            schema: mailboxChanges.shape.signature,
            multiline: true,
            selectTextOnFocus: false,
            onSubmit: (signature) => update({signature: signature.trimEnd()}),
        });

    return (
        <Section title={alone ? undefined : mailbox.address}>
            <SwitchRow
                icon="notifications-outline"
                title={t('settings.notify')}
                subtitle={t(Platform.OS === 'web' ? 'settings.notifyInBrowser' : 'settings.notifyOnPhone')}
                value={mailbox.notify}
                onChange={setNotify}
            />
            <ListRow
                icon="create-outline"
                title={t('settings.signature')}
                subtitle={mailbox.signature || t('settings.noSignature')}
                lines={2}
                {...(allows(mailbox.right, 'write') && {onPress: editSignature, chevron: true})}
            />
            {!alone && (
                <ListRow
                    icon="options-outline"
                    title={t('settings.title')}
                    subtitle={t('settings.more')}
                    href={`/settings/mailbox/${mailbox.id}`}
                />
            )}
        </Section>
    );
}
