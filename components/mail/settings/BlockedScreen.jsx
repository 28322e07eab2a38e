import {useTranslation} from 'react-i18next';
import {emailAddress} from '@/common/schemas';
import {Button, EmptyState, ListRow, prompt, Screen, Section, VERBATIM} from '@/components/ui';
import {useMailboxActions} from '@/hooks/mail/useMailboxSettings';
import WithMailbox from './WithMailbox';

export default function BlockedScreen() {
    const {t} = useTranslation('rules');
    return (
        <WithMailbox title={t('blocked.title')} setting="blocked">
            {(mailbox, {items}) => <Blocked mailbox={mailbox} senders={items} />}
        </WithMailbox>
    );
}

function Blocked({mailbox, senders}) {
    const {t} = useTranslation('rules');
    const {block, unblock} = useMailboxActions(mailbox);
    const add = () =>
        prompt({
            title: t('blocked.add'),
            label: t('blocked.address'),
            confirmLabel: t('blocked.block'),
            schema: emailAddress,
            inputMode: 'email',
            onSubmit: block,
            ...VERBATIM,
        });

    return (
        <Screen
            scroll
            title={t('blocked.title')}
            back={`/settings/mailbox/${mailbox.id}`}
            actions={[{icon: 'add', label: t('blocked.add'), onPress: add}]}
        >
            {senders.length === 0 ? (
                <EmptyState icon="hand-left-outline" title={t('blocked.none')} message={t('blocked.hint')} />
            ) : (
                <Section footer={t('blocked.hint')}>
                    {senders.map(({address}) => (
                        <ListRow
                            key={address}
                            title={address}
                            right={
                                <Button
                                    small
                                    variant="plain"
                                    title={t('blocked.unblock')}
                                    label={t('blocked.unblockNamed', {address})}
                                    onPress={() => unblock(address)}
                                />
                            }
                        />
                    ))}
                </Section>
            )}
        </Screen>
    );
}
