import {HOUR} from '../../common/units.js';
import {eraseExpiredMessages} from '../protected/links.js';
import {exportKeys} from './exportKeys.js';
import {requireKeyPair} from './ownKeys.js';

export default {
    name: 'keys',
    timedWork: [{name: 'protected-expiry', every: HOUR, run: eraseExpiredMessages}],
    onAccountCreated: (ctx, actor, request) => requireKeyPair(request.publicKey, request.encryptedPrivateKey),
    exportFiles: exportKeys,
};
