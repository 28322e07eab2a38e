import {lazy, Suspense} from 'react';
import {useInvitation} from '@/hooks/calendar/useInvitation';

const InvitationCard = lazy(() => import('./event/InvitationCard'));

/** The card for a message that holds an event. Any other message shows, and loads, nothing of the calendar. */
export default function MessageInvitation({message, files, isEncrypted}) {
    const invitation = useInvitation(message, files);
    return (
        <Suspense>
            {invitation && <InvitationCard sender={message.from.toLowerCase()} {...{invitation, isEncrypted}} />}
        </Suspense>
    );
}
