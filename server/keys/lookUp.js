import {findContactKeys} from '../contacts/reading.js';
import {findDirectoryKeys} from './directory.js';
import {findPinnedKeys} from './pins.js';

/** Every key that the server knows for the addresses. Which of them to trust is for the device to say. */
export async function lookUpKeys(ctx, actor, addresses) {
    const [published, onContacts, pinned] = await Promise.all([
        findDirectoryKeys(ctx, addresses),
        findContactKeys(ctx, actor, addresses),
        findPinnedKeys(ctx, actor, addresses),
    ]);
    return [
        ...published,
        ...onContacts.map(({address, publicKey}) => ({address, source: 'contact', publicKey})),
        ...pinned,
    ];
}
