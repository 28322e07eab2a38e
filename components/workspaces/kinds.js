export const ICON_OF_KIND = {
    mailbox: 'mail-outline',
    drive_folder: 'folder-outline',
    calendar: 'calendar-outline',
    address_book: 'book-outline',
};
