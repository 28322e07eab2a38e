import '@/helpers/queue/everyHandler';
import CalendarServices from '@/components/calendar/CalendarServices';
import ComposeServices from '@/components/compose/ComposeServices';
import ContactsServices from '@/components/contacts/ContactsServices';
import DriveServices from '@/components/drive/DriveServices';
import KeysServices from '@/components/keys/KeysServices';
import MailServices from '@/components/mail/MailServices';
import {useIsCurrentAccount} from '@/hooks/useAccount';
import AppShortcuts from './AppShortcuts';
import ShellServices from './ShellServices';

export function FeatureServices() {
    const isCurrent = useIsCurrentAccount();
    return (
        <>
            <ShellServices />
            <KeysServices />
            <MailServices />
            <ComposeServices />
            <ContactsServices />
            <DriveServices />
            <CalendarServices />
            {isCurrent && <AppShortcuts />}
        </>
    );
}
