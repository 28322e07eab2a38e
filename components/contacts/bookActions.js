import i18next from 'i18next';
import {name as bookName} from '@/common/schemas';
import {MINUTE} from '@/common/units';
import {allows} from '@/common/workspaces/rights';
import {confirm, pickFiles, prompt, runImport, showActions} from '@/components/ui';
import {refreshContacts} from '@/helpers/contacts/queries';
import {discardFile} from '@/helpers/files/files';
import {saveFile} from '@/helpers/files/handOver';

// The answer comes once every card is stored.
const IMPORT_PATIENCE = 5 * MINUTE;

const t = (key, values) => i18next.t(key, {ns: 'contacts', ...values});
const pathOf = (book) => `/address-books/${book.id}`;

export const bookIcon = ({workspaceId}) => (workspaceId ? 'people-outline' : 'book-outline');

export async function importInto(account, book) {
    // Any type, as systems agree on none for .vcf or .csv files.
    const [file] = await pickFiles({multiple: false});
    if (!file) return;
    const upload = (options) =>
        account.api.upload(`${pathOf(book)}/import`, {file, patience: IMPORT_PATIENCE, ...options});
    await runImport({title: t('books.importing', {book: book.name}), upload});
    discardFile(file);
    await refreshContacts(account);
}

async function exportBook(account, book) {
    await saveFile(
        await account.api.download(`${pathOf(book)}/export`, {name: `${book.name}.vcf`, mime: 'text/vcard'}),
    );
}

async function rename(account, book) {
    const onSubmit = (name) => account.api.patch(pathOf(book), {name});
    await prompt({title: t('books.rename'), label: t('name'), initialValue: book.name, schema: bookName, onSubmit});
    await refreshContacts(account);
}

async function remove(account, book) {
    const question = {
        title: t('deleteTitle', {name: book.name}),
        message: t(book.workspaceId ? 'books.deleteShared' : 'books.deleteOwn'),
    };
    if (!(await confirm({...question, confirmLabel: t('delete'), destructive: true}))) return;
    await account.api.delete(pathOf(book));
    await refreshContacts(account);
}

/** Offers what the user's right on the book allows. */
export function showBookActions(account, book) {
    const [writes, manages] = [allows(book.right, 'write'), allows(book.right, 'manage')];
    const action = (icon, label, run) => ({icon, label: t(label), onPress: () => run(account, book)});
    showActions({
        title: book.name,
        actions: [
            writes && action('download-outline', 'books.import', importInto),
            action('share-outline', 'books.export', exportBook),
            manages && action('pencil-outline', 'rename', rename),
            manages && !book.personal && {...action('trash-outline', 'delete', remove), destructive: true},
        ],
    });
}
