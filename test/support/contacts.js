export const vcard = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');

/** Imports a file into a new book, and returns the book, the report and the book's contacts. */
export async function importIntoNewBook(api, bytes, name = 'contacts.vcf') {
    const book = await api.post('/address-books', {name});
    const importAgain = (again = bytes) => api.upload(`/address-books/${book.id}/import`, {name, bytes: again});
    const report = await importAgain();
    const {items: contacts} = await api.get(`/contacts?bookId=${book.id}&limit=5000`);
    return {book, report, contacts, importAgain};
}
