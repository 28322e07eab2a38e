/** In the order that they are listed. */
export const SYSTEM_FOLDERS = ['inbox', 'sent', 'drafts', 'archive', 'trash', 'spam'];
/** Lists across folders. They leave out Trash and Spam. */
export const VIEWS = ['all', 'starred', 'snoozed', 'scheduled'];
