import {Readable} from 'node:stream';
import {getUser} from '../accounts/users.js';

/** The keys as the server has them. Settings → Keys imports keyring.json, with the passphrase that locks it. */
export async function* exportKeys(ctx, actor) {
    const {publicKey, encryptedPrivateKey, keyring} = await getUser(ctx, actor.id);
    const files = {
        'public-key.asc': publicKey,
        'protected-private-key.asc': encryptedPrivateKey,
        'keyring.json': JSON.stringify({publicKey, encryptedPrivateKey, keyring}, null, 2),
    };
    for (const [name, text] of Object.entries(files)) {
        yield {path: `keys/${name}`, modifiedAt: ctx.clock.now(), open: () => Readable.from([Buffer.from(text)])};
    }
}
