// The C++ half of react-native-quick-crypto and -quick-base64, on Node's OpenSSL. Their JavaScript runs for real.
import crypto from 'node:crypto';
import {hashRaw} from '@node-rs/argon2';

const [SECRET, PUBLIC, PRIVATE] = [0, 1, 2];
const DER = {[PUBLIC]: {format: 'der', type: 'spki'}, [PRIVATE]: {format: 'der', type: 'pkcs8'}};

const importKey = (type, key) => (type === PUBLIC ? crypto.createPublicKey(key) : crypto.createPrivateKey(key));
const fromDer = (type, bytes) => importKey(type, {key: Buffer.from(bytes), ...DER[type]});

/** `work` counts the bytes that each native routine handled. */
export function createNativeModules(PhoneUint8Array) {
    const work = {base64Read: 0, base64Written: 0, encrypted: 0, decrypted: 0};
    const toPhone = (bytes) => new PhoneUint8Array(bytes).buffer;

    function createCipher({isCipher, cipherType, cipherKey, iv, authTagLen}) {
        const create = isCipher ? crypto.createCipheriv : crypto.createDecipheriv;
        const cipher = create(cipherType, Buffer.from(cipherKey), Buffer.from(iv), {authTagLength: authTagLen});
        return {
            update(data) {
                work[isCipher ? 'encrypted' : 'decrypted'] += data.byteLength;
                return toPhone(cipher.update(Buffer.from(data)));
            },
            final() {
                try {
                    return toPhone(cipher.final());
                } catch {
                    throw new Error('Cipher final failed: error:00000000:lib(0)::reason(0)');
                }
            },
            getAuthTag: () => toPhone(cipher.getAuthTag()),
            setAAD: (data) => Boolean(cipher.setAAD(Buffer.from(data))),
            setAuthTag: (tag) => Boolean(cipher.setAuthTag(Buffer.from(tag))),
        };
    }

    function KeyObjectHandle() {
        let key, keyType;
        return {
            init(type, bytes) {
                [keyType, key] = [
                    type,
                    type === SECRET ? crypto.createSecretKey(Buffer.from(bytes)) : fromDer(type, bytes),
                ];
                return true;
            },
            initJwk(jwk) {
                keyType = jwk.d ? PRIVATE : PUBLIC;
                key = importKey(keyType, {key: {...jwk}, format: 'jwk'});
                return keyType;
            },
            exportKey: () => toPhone(key.export(DER[keyType])),
            exportJwk: (jwk) => ({...jwk, ...key.export({format: 'jwk'})}),
            getAsymmetricKeyType: () => key.asymmetricKeyType,
            keyDetail: () => ({modulusLength: key.asymmetricKeyDetails.modulusLength, publicExponent: 65537}),
            native: () => key,
            getSymmetricKeySize: () => key.symmetricKeySize,
        };
    }

    function EdKeyPair() {
        let curve, pair;
        return {
            setCurve: (name) => (curve = name),
            generateKeyPair: async () => (pair = crypto.generateKeyPairSync(curve)),
            getPublicKey: () => toPhone(pair.publicKey.export(DER[PUBLIC])),
            getPrivateKey: () => toPhone(pair.privateKey.export(DER[PRIVATE])),
            signSync: (data, key) => toPhone(crypto.sign(null, Buffer.from(data), fromDer(PRIVATE, key))),
            verifySync: (signature, data, key) =>
                crypto.verify(null, Buffer.from(data), fromDer(PUBLIC, key), Buffer.from(signature)),
            diffieHellman: (own, other) =>
                toPhone(crypto.diffieHellman({privateKey: fromDer(PRIVATE, own), publicKey: fromDer(PUBLIC, other)})),
        };
    }

    function Hash() {
        let hash;
        return {
            createHash: (algorithm) => (hash = crypto.createHash(algorithm)),
            update: (data) => hash.update(Buffer.from(data)),
            digest: () => toPhone(hash.digest()),
        };
    }

    function signatureHandle(create) {
        let state;
        return {
            init: (algorithm) => (state = create(algorithm)),
            update: (data) => state.update(Buffer.from(data)),
            sign: (handle) => toPhone(state.sign(handle.native())),
            verify: (handle, signature) => state.verify(handle.native(), Buffer.from(signature)),
        };
    }

    async function argon2(_algorithm, message, nonce, parallelism, outputLen, memoryCost, timeCost) {
        const options = {salt: Buffer.from(nonce), parallelism, outputLen, memoryCost, timeCost};
        return toPhone(await hashRaw(Buffer.from(message), options));
    }

    const hybridObjects = {
        Argon2: () => ({hash: argon2}),
        Cipher: () => ({getCipherInfo: (name) => crypto.getCipherInfo(name)}),
        CipherFactory: () => ({createCipher}),
        EdKeyPair,
        Hash,
        Hkdf: () => ({
            deriveKeySync: (hash, key, salt, info, length) =>
                toPhone(Buffer.from(crypto.hkdfSync(hash, key, salt, info, length))),
        }),
        KeyObjectHandle,
        SignHandle: () => signatureHandle(crypto.createSign),
        VerifyHandle: () => signatureHandle(crypto.createVerify),
        Random: () => ({randomFillSync: crypto.randomFillSync}),
    };

    const QuickBase64 = {
        base64FromArrayBuffer(bytes, urlSafe) {
            work.base64Written += bytes.byteLength;
            return Buffer.from(bytes).toString(urlSafe ? 'base64url' : 'base64');
        },
        base64ToArrayBuffer(text, removeLinebreaks) {
            const digits = text.replace(/[\t\n\f\r ]/g, '').replace(/==?$/, '');
            if (/[^\w+/-]/.test(digits) || digits.length % 4 === 1 || (text.includes('\n') && !removeLinebreaks)) {
                throw new Error('Input is not valid base64-encoded data');
            }
            const bytes = Buffer.from(text, 'base64');
            work.base64Read += bytes.length;
            return toPhone(bytes);
        },
    };

    return {work, QuickBase64, createHybridObject: (name) => hybridObjects[name]?.() ?? {}};
}
