import {useTranslation} from 'react-i18next';
import ExpiredNotice from '@/components/auth/ExpiredNotice';
import {Avatar} from '@/components/ui';
import {useEveryMailbox} from '@/hooks/mail/useMailboxes';
import {useAccount, useExpiredAccounts} from '@/hooks/useAccount';
import {VIEW_ICONS} from '../wording';
import {SwitcherHeading, SwitcherRow} from './SwitcherRow';

export default function MailboxRows({place, onOpen, onAddAccount}) {
    const {t} = useTranslation('mail');
    const current = useAccount();
    const expired = useExpiredAccounts();
    const everyMailbox = useEveryMailbox();
    // Two accounts may share a mailbox.
    const unreadByMailbox = new Map(everyMailbox.map(({mailbox}) => [mailbox.id, mailbox.unread]));
    const showsAll = place.view === 'inboxes';

    return (
        <>
            <SwitcherHeading
                title={t('mailboxes')}
                add={{icon: 'person-add-outline', size: 19, label: t('addAccount'), onPress: onAddAccount}}
            />
            {unreadByMailbox.size > 1 && (
                <SwitcherRow
                    icon={VIEW_ICONS.inboxes}
                    title={t('views.inboxes')}
                    unread={[...unreadByMailbox.values()].reduce((sum, unread) => sum + unread)}
                    selected={showsAll}
                    onPress={() => onOpen({folder: 'inboxes'})}
                />
            )}
            {everyMailbox.map(({account, mailbox}) => (
                <SwitcherRow
                    key={account.id + mailbox.id}
                    left={
                        <Avatar
                            name={mailbox.name || mailbox.address}
                            icon={mailbox.workspaceId ? 'people' : undefined}
                            size={32}
                        />
                    }
                    title={mailbox.name || mailbox.address}
                    subtitle={mailbox.name && mailbox.name !== mailbox.address && mailbox.address}
                    unread={mailbox.unread}
                    selected={!showsAll && account === current && mailbox.id === place.mailbox.id}
                    onPress={() => onOpen({mailbox: mailbox.id}, account)}
                />
            ))}
            {expired.map((account) => (
                <ExpiredNotice
                    key={account.id}
                    account={account}
                    action={{label: t('signInAgain'), onPress: onAddAccount}}
                />
            ))}
        </>
    );
}
