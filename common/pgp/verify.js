// A signature is reported as `{result, fingerprint}`. The result is good, bad (the content was changed),
// outdated (the key was revoked or expired, or the hash is broken) or unknown (none of the given keys made it).
import * as openpgp from 'openpgp';
import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';
import {MAX_DECOMPRESSED_BYTES, MAX_PGP_BLOCKS} from '../limits.js';
import {packetsIn} from './armor.js';
import {parseKeys} from './keys.js';
import {allowingForClocks, READING} from './policy.js';

const [LF, CR] = [10, 13];
const BEST_FIRST = ['good', 'bad', 'outdated', 'unknown'];

async function judge({keyID, verified}, keys) {
    const fingerprint = keys
        .find((key) => key.getKeys(keyID).length > 0)
        ?.getFingerprint()
        .toUpperCase();
    if (!fingerprint) return {result: 'unknown'};
    const result = await verified.then(
        () => 'good',
        ({message}) => (/revoked|expired|insecure|too weak/i.test(message) ? 'outdated' : 'bad'),
    );
    return {result, fingerprint};
}

/** The most telling of the library's verification results, or null if there are none. */
export async function bestSignature(signatures, keys) {
    const judged = await Promise.all(signatures.map((signature) => judge(signature, keys)));
    return judged.sort((a, b) => BEST_FIRST.indexOf(a.result) - BEST_FIRST.indexOf(b.result))[0] ?? null;
}

async function verify(signed, publicKeys) {
    const verificationKeys = await parseKeys(publicKeys);
    const options = {verificationKeys, date: allowingForClocks(), format: 'binary', config: READING};
    const {data: bytes, signatures} = await openpgp.verify({...signed, ...options});
    return {bytes, signature: (await bestSignature(signatures, verificationKeys)) ?? {result: 'bad'}};
}

async function verifyDetached(bytes, signatureBytes, publicKeys) {
    try {
        const message = await openpgp.createMessage({binary: bytes});
        const signature = await openpgp.readSignature({binarySignature: packetsIn(signatureBytes), config: READING});
        return (await verify({message, signature}, publicKeys)).signature;
    } catch {
        return {result: 'bad'};
    }
}

function hasBareLineFeed(bytes) {
    let at = bytes.indexOf(LF);
    while (at >= 0 && bytes[at - 1] === CR) at = bytes.indexOf(LF, at + 1);
    return at >= 0;
}

/** RFC 3156 §5: the part is signed with CRLF line ends, whatever it was stored with. */
export function verifyPart(bytes, signatureBytes, publicKeys) {
    const canonical = hasBareLineFeed(bytes)
        ? latin1fromString(latin1toString(bytes).replace(/\r?\n/g, '\r\n'))
        : bytes;
    return verifyDetached(canonical, signatureBytes, publicKeys);
}

/** RFC 9580 §7. The library's own reader takes UTF-8 only; `block` has one character for each byte of any charset. */
async function verifyCleartext(block, publicKeys) {
    const lines = block.split(/\r?\n/);
    const start = lines.findIndex((line, index) => index > 0 && !/^(Hash|Charset): [\w, -]+$/.test(line));
    const end = lines.findIndex((line) => line.startsWith('-----BEGIN PGP SIGNATURE-----'));
    const text = lines
        .slice(lines[start].trim() ? start : start + 1, end)
        .map((line) => line.replace(/^- /, '').replace(/(?<![\t ])[\t ]+$/, ''));
    const bytes = latin1fromString(text.join('\r\n'));
    return {bytes, signature: await verifyDetached(bytes, latin1fromString(lines.slice(end).join('\n')), publicKeys)};
}

/** The `bytes` and the `signature` of a signed block of inline PGP, whether its text is readable or armored too. */
export async function verifyInline(block, publicKeys) {
    if (block.startsWith('-----BEGIN PGP SIGNED')) return verifyCleartext(block, publicKeys);
    const bytes = latin1fromString(block);
    const config = {...READING, maxDecompressedMessageSize: MAX_DECOMPRESSED_BYTES / MAX_PGP_BLOCKS};
    try {
        return await verify(
            {message: await openpgp.readMessage({binaryMessage: packetsIn(bytes), config})},
            publicKeys,
        );
    } catch {
        return {bytes, signature: {result: 'bad'}};
    }
}
