import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryState, Screen, SplitView, useAtLeast, useWide} from '@/components/ui';
import {useMailboxes} from '@/hooks/mail/useMailboxes';
import {usePlace} from '@/hooks/mail/usePlace';
import MessageList from './list/MessageList';
import MessageScreen from './message/MessageScreen';
import Drawer from './switcher/Drawer';
import Switcher from './switcher/Switcher';

export default function MailScreen() {
    const {t} = useTranslation('mail');
    const mailboxes = useMailboxes();
    if (mailboxes.data) return <Panes mailboxes={mailboxes.data} />;
    return (
        <Screen large plain title={t('views.inbox')}>
            <QueryState query={mailboxes} />
        </Screen>
    );
}

const closeMessage = () => router.setParams({message: undefined, account: undefined});

function Panes({mailboxes}) {
    const {t} = useTranslation('mail');
    const {message, account} = useLocalSearchParams();
    const place = usePlace(mailboxes);
    const openId = useWide() ? message : undefined;
    const hasSidebar = useAtLeast('desktop');
    const [drawerOpen, setDrawerOpen] = useState(false);
    const closeDrawer = () => setDrawerOpen(false);

    return (
        <>
            <SplitView
                sidebar={hasSidebar && <Switcher place={place} />}
                sidebarWidth={272}
                list={
                    <MessageList
                        key={place.id}
                        place={place}
                        openId={openId}
                        onOpenDrawer={hasSidebar ? null : () => setDrawerOpen(true)}
                    />
                }
                listWidth={400}
                detail={openId && <MessageScreen key={openId} id={openId} accountId={account} onClose={closeMessage} />}
                placeholder={
                    <EmptyState icon="mail-open-outline" title={t('noneOpen.title')} message={t('noneOpen.message')} />
                }
            />
            {drawerOpen && !hasSidebar && (
                <Drawer label={t('mailboxes')} onClose={closeDrawer}>
                    <Switcher place={place} onChosen={closeDrawer} />
                </Drawer>
            )}
        </>
    );
}
