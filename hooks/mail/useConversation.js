import {useQuery} from '@tanstack/react-query';
import {isBin} from '@/helpers/mail/folders';
import {conversationQuery} from '@/helpers/mail/queries';
import {useAccount} from '@/hooks/useAccount';
import {useFolderSystems} from './useMailboxes';
import {useConversationsSetting} from './usePreferences';

// Most messages stand alone, and hearing so need not draw them a second time.
const unlessAlone = (messages) => (messages.length > 1 ? messages : undefined);

/** The messages to show with `message`, oldest first. Trash and Spam show only beside their own kind. */
export function useConversation(message, {mayFetch}) {
    const [enabled] = useConversationsSetting();
    const systems = useFolderSystems(message.mailboxId);
    const {data} = useQuery({
        ...conversationQuery(useAccount(), message),
        enabled: enabled && mayFetch,
        select: unlessAlone,
    });
    if (!enabled || !data?.some(({id}) => id === message.id)) return [message];

    const isShown = ({folderId}) => folderId === message.folderId || !isBin(systems[folderId]);
    return data.map((other) => (other.id === message.id ? message : other)).filter(isShown);
}
