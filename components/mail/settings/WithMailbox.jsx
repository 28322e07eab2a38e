import {useLocalSearchParams} from 'expo-router';
import {ErrorState, QueryState, Screen} from '@/components/ui';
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
    if (!mailbox) return <Waiting title={title} query={mailboxes} />;
    return setting ? <WithSetting {...{title, mailbox, setting}}>{children}</WithSetting> : children(mailbox);
}

function WithSetting({title, mailbox, setting, children}) {
    const query = useMailboxSetting(mailbox, setting);
    // A form that began with a cached copy would save it over what another device has changed.
    return query.data && query.isFetchedAfterMount ? (
        children(mailbox, query.data)
    ) : (
        <Waiting title={title} query={{...query, data: undefined}} />
    );
}

function Waiting({title, query}) {
    return (
        <Screen scroll title={title} back="/settings">
            <QueryState query={query}>{() => <ErrorState error={{code: 'not_found'}} />}</QueryState>
        </Screen>
    );
}
