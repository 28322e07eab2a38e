// What a signature or an offered key means, given what `findRecipientKeys` knows of the address.

function isAccepted(fingerprint, {pin, keys, fingerprint: current}) {
    const own = keys.filter(({source}) => source === 'own').map((key) => key.fingerprint);
    return [...own, ...(pin ? [pin.fingerprint, ...pin.earlier] : [current])].includes(fingerprint);
}

/** A contact may list several addresses beside one key, which then speaks only for those that it names. */
function speaksFor(fingerprint, {address, pin, keys}) {
    const isOurs = keys.some(({source}) => source === 'own' || source === 'directory');
    const namesAddress = keys.some((key) => key.fingerprint === fingerprint && key.addresses.includes(address));
    return isOurs || namesAddress || (pin?.verified && pin.fingerprint === fingerprint);
}

/** @returns {'verified' | 'partial' | 'changed' | 'otherAddress' | 'unknown' | 'outdated' | 'bad'} */
export function signatureStatus({result, whole, fingerprint}, sender) {
    if (result === 'bad') return result;
    if (!whole) return 'partial';
    if (result !== 'good') return result;
    if (!isAccepted(fingerprint, sender)) return 'changed';
    if (sender.keys.some((key) => key.fingerprint === fingerprint && key.status === 'revoked')) return 'outdated';
    return speaksFor(fingerprint, sender) ? 'verified' : 'otherAddress';
}

const endOf = ({expiresAt}) => (expiresAt ? Date.parse(expiresAt) : Infinity);

/** Whether a copy of a key revokes it, puts its expiry off, or brings a new subkey. */
function addsTo(known, offer) {
    if (offer.keyIds.some((keyId) => !known.keyIds.includes(keyId))) return true;
    if (known.status === 'revoked') return false;
    const lastsLonger = known.status === 'expired' || endOf(offer) > endOf(known);
    return offer.status === 'revoked' || (offer.status === 'ok' && lastsLonger);
}

/** @returns {'new' | 'different' | 'update' | 'known'} what importing the key would do; nothing, if it is known */
export function offerKind(offer, known) {
    // Mail cannot change the key of one of our own addresses.
    if (known.source === 'own' || known.source === 'directory') return 'known';
    if (offer.fingerprint === known.fingerprint && known.status !== 'changed') {
        return addsTo(known, offer) ? 'update' : 'known';
    }
    if (known.fingerprint && known.pin?.earlier.includes(offer.fingerprint)) return 'known';
    const accepted = known.pin?.fingerprint ?? known.fingerprint;
    return accepted && accepted !== offer.fingerprint ? 'different' : 'new';
}
