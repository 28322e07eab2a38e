import {useInvitation} from '@/hooks/calendar/useInvitation';
import InvitationCard from './event/InvitationCard';

/** The card for a message that holds an event, and nothing for any other. */
export default function MessageInvitation({message, files, isEncrypted}) {
    const invitation = useInvitation(message, files);
    return invitation && <InvitationCard sender={message.from.toLowerCase()} {...{invitation, isEncrypted}} />;
}
