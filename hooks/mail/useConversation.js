import {useQuery} from '@tanstack/react-query';
import {findFolder, isBin} from '@/helpers/mail/folders';
import {conversationQuery} from '@/helpers/mail/queries';
import {useAccount} from '@/hooks/useAccount';
import {useFolders} from './useMailboxes';
import {useConversationsSetting} from './usePreferences';

/** The messages to show with `message`, oldest first. Trash and Spam show only beside their own kind. */
export function useConversation(message) {
    const [enabled] = useConversationsSetting();
    const folders = useFolders(message.mailboxId);
    const {data} = useQuery({...conversationQuery(useAccount(), message), enabled});
    if (!enabled || !data?.some(({id}) => id === message.id)) return [message];

    const isShown = ({folderId}) => folderId === message.folderId || !isBin(findFolder(folders, folderId)?.system);
    return data.map((other) => (other.id === message.id ? message : other)).filter(isShown);
}
