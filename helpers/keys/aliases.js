import {run} from '@/helpers/crypto/engine';
import {senderKeys} from './messages';
import {findRecipientKeys} from './recipients';

const isNamed = ({address, keys}) => keys.some((key) => key.source === 'directory' && key.addresses.includes(address));

/** Other programs use a key only for an address that it names, so each alias gets a copy that names it alone. */
export async function publishAliasKeys(account, {id, name, aliases}) {
    const unnamed = (await findRecipientKeys(account, aliases)).filter((alias) => !isNamed(alias));
    for (const {address} of unnamed) {
        const {signingKey} = await senderKeys(account, {from: address, mailboxId: id});
        const publicKey = await run('publicKeyFor', signingKey, {name, address});
        await account.api.put(`/keys/${address}`, {publicKey});
    }
}
