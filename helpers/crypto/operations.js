// Everything that the engine runs. Arguments and results are plain data, since they may cross to a worker.
import {config} from 'openpgp';
import {ciphers} from './ciphers';

// The setting comes from our patch to the library.
config.ciphers = ciphers;

export {decrypt} from '@/common/pgp/decrypt';
export {encryptToHolders} from '@/common/pgp/encrypt';
export {keysInFile} from '@/common/pgp/keyFiles';
export {describeKey, describeKeys, fingerprintOf, forgetParsedKeys, generateKey, publicKeyOf} from '@/common/pgp/keys';
export {senderIn} from '@/common/pgp/openMail';
export {
    backUpKeys,
    isProtected,
    mergeKeys,
    publicKeyFor,
    unprotectIfNeeded,
    withAddress,
} from '@/common/pgp/privateKeys';
export {signKeysChange, signRecord, verifyRecord} from '@/common/pgp/records';
export * from './keyring';
export * from './mail';
export {sealValue, unsealValue} from './symmetric';
export {checkEncryption} from './selfCheck';
