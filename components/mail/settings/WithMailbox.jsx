import {useLocalSearchParams} from 'expo-router';
import WhenLoaded from '@/components/forms/WhenLoaded';
import {useMailboxes} from '@/hooks/mail/useMailboxes';
import {useMailboxSetting} from '@/hooks/mail/useMailboxSettings';

/**
 * Calls `children(mailbox, value)` with the mailbox that the address names and, if given, its `setting`.
 * Until they are there, it is a screen called `title`.
 */
export default function WithMailbox({title, setting, children}) {
    const {id} = useLocalSearchParams();
    const mailboxes = useMailboxes();
    const mailbox = mailboxes.data?.find((each) => each.id === id);
    const frame = {title, back: '/settings'};
    if (!mailbox) return <WhenLoaded {...frame} query={mailboxes.data ? {error: {code: 'not_found'}} : mailboxes} />;
    return setting ? <WithSetting {...{frame, mailbox, setting}}>{children}</WithSetting> : children(mailbox);
}

function WithSetting({frame, mailbox, setting, children}) {
    const query = useMailboxSetting(mailbox, setting);
    // A form that began with a cached copy would save it over what another device has changed.
    return (
        <WhenLoaded {...frame} query={query.isFetchedAfterMount ? query : {...query, data: undefined}}>
            {(value) => children(mailbox, value)}
        </WhenLoaded>
    );
}
