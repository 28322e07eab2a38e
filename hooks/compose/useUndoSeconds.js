import {useStored} from '@/hooks/useStored';

export const UNDO_CHOICES = [0, 5, 10, 20, 30];

/** How long the server holds sent mail back, so that sending can be undone. */
export const useUndoSeconds = () => useStored('compose:undoSeconds', 5);
