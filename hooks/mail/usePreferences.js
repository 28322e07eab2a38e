import {useStoredOnDevice} from '@/hooks/useStored';

/** What a swipe to the left does: 'archive' or 'move'. */
export const useSwipeSetting = () => useStoredOnDevice('mail.swipeLeft', 'archive');

export const useConversationsSetting = () => useStoredOnDevice('mail.conversations', true);
