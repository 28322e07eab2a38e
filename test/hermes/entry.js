import '@/helpers/crypto/polyfills';
import {bodyHtml} from '@/common/html/body';
import {wrapEncrypted} from '@/common/mime/pgpMime';
import {run} from '@/helpers/crypto/engine';
import {createKeyring} from '@/helpers/keys/keyring';

globalThis.app = {bodyHtml, createKeyring, run, wrapEncrypted};
