import {useEffect, useRef} from 'react';
import {markRead} from '@/helpers/mail/actions';
import {reportFailure} from '@/helpers/notices';
import {useAccount} from '@/hooks/useAccount';
import {useCanWrite} from './useMailboxes';

// The change redraws the list and the counts, which can wait until the message shows.
const AFTER_DRAWING = 250;

/** Marks the message of `query` as read when it is opened. If it is marked as unread afterwards, that holds. */
export function useMarkAsRead({data: message, isFetching}) {
    const account = useAccount();
    const canWrite = useCanWrite(message?.mailboxId);
    const settled = useRef(false);
    useEffect(() => {
        if (settled.current || !canWrite) return;
        settled.current = !message.read || !isFetching;
        if (!message.read) setTimeout(reportFailure, AFTER_DRAWING, () => markRead([{...message, account}], true));
    }, [account, message, isFetching, canWrite]);
}
