import CalendarServices from '@/components/calendar/CalendarServices';
import ComposeServices from '@/components/compose/ComposeServices';
import ContactsServices from '@/components/contacts/ContactsServices';
import DriveServices from '@/components/drive/DriveServices';
import KeysServices from '@/components/keys/KeysServices';
import MailServices from '@/components/mail/MailServices';
import {useIsCurrentAccount} from '@/hooks/useAccount';
import AppShortcuts from './AppShortcuts';
import ShellServices from './ShellServices';

/** What runs for each signed-in account whichever screen is open. */
export default function AccountServices() {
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
