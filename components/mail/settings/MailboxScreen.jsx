import {useTranslation} from 'react-i18next';
import {allows} from '@/common/workspaces/rights';
import UndoSendRow from '@/components/compose/UndoSendRow';
import {ListRow, Screen, Section, Select, SwitchRow} from '@/components/ui';
import {useMailboxSetting} from '@/hooks/mail/useMailboxSettings';
import {useConversationsSetting, useSwipeSetting} from '@/hooks/mail/usePreferences';
import NotificationTip from '../NotificationTip';
import Aliases from './Aliases';
import EncryptIncoming from './EncryptIncoming';
import MailboxSummary from './MailboxSummary';
import WithMailbox from './WithMailbox';

export default function MailboxScreen() {
    const {t} = useTranslation('mail');
    const title = t('settings.title');
    return (
        <WithMailbox title={title}>
            {(mailbox) => (
                <Screen scroll title={title} subtitle={mailbox.address} back="/settings">
                    {mailbox.notify && <NotificationTip rounded />}
                    <MailboxSummary alone mailbox={mailbox} />
                    {allows(mailbox.right, 'write') && <Arrivals mailbox={mailbox} />}
                    <EncryptIncoming mailbox={mailbox} />
                    <Aliases mailbox={mailbox} />
                    <OnThisDevice />
                </Screen>
            )}
        </WithMailbox>
    );
}

function Arrivals({mailbox}) {
    const {t} = useTranslation('rules');
    const rules = useMailboxSetting(mailbox, 'rules').data?.items.length;
    const blocked = useMailboxSetting(mailbox, 'blocked').data?.items.length;
    const vacation = useMailboxSetting(mailbox, 'vacation').data;
    const path = `/settings/mailbox/${mailbox.id}`;
    return (
        <Section title={t('arrivals')}>
            <ListRow icon="funnel-outline" title={t('title')} value={rules || undefined} href={`${path}/rules`} />
            <ListRow
                icon="hand-left-outline"
                title={t('blocked.title')}
                value={blocked || undefined}
                href={`${path}/blocked`}
            />
            <ListRow
                icon="airplane-outline"
                title={t('vacation.title')}
                value={vacation && t(vacation.enabled ? 'on' : 'off')}
                href={`${path}/vacation`}
            />
        </Section>
    );
}

function OnThisDevice() {
    const {t} = useTranslation('mail');
    const [swipe, setSwipe] = useSwipeSetting();
    const [conversations, setConversations] = useConversationsSetting();
    const swipes = ['archive', 'move'].map((value) => ({value, label: t(`settings.swipes.${value}`)}));
    return (
        <Section title={t('settings.onDevice')} footer={t('settings.onDeviceHint')}>
            <Select
                row
                icon="swap-horizontal-outline"
                label={t('settings.swipe')}
                value={swipe}
                options={swipes}
                onChange={setSwipe}
            />
            <SwitchRow
                icon="chatbubbles-outline"
                title={t('settings.conversations')}
                value={conversations}
                onChange={setConversations}
            />
            <UndoSendRow icon="arrow-undo-outline" />
        </Section>
    );
}
