// The dialogs behind the rows of Settings → Keys, in the order in which each asks.
import i18next from 'i18next';
import {present, prompt, showSnackbar} from '@/components/ui';
import {run} from '@/helpers/crypto/engine';
import {readPrivateKeys} from '@/helpers/keys/importing';
import {backUpKeys, replaceKey, openLatestKeys} from '@/helpers/keys/ownKeys';
import ImportOwnKeyDialog from './ImportOwnKeyDialog';
import {handOut} from './keyFileActions';
import NewPassphraseDialog from './NewPassphraseDialog';
import RecoveryCodeDialog from './RecoveryCodeDialog';

const t = (key) => i18next.t(key, {ns: 'keys'});

const hasPassphrase = (account) => run('isProtected', account.user.encryptedPrivateKey);

export async function changePassphrase(account) {
    return present(NewPassphraseDialog, {account, proof: (await hasPassphrase(account)) ? 'passphrase' : 'none'});
}

/** A key without a passphrase accepts any, so a typing slip would become the passphrase of what is made next. */
const ensurePassphrase = async (account) => (await hasPassphrase(account)) || Boolean(await changePassphrase(account));

async function askPassphrase(account, topic, onSubmit) {
    if (!(await ensurePassphrase(account))) return null;
    const texts = {title: t(`${topic}.title`), message: t(`${topic}.message`), confirmLabel: t(`${topic}.action`)};
    return prompt({...texts, label: t('passphrase'), secret: true, autoComplete: 'off', onSubmit});
}

export function backUp(account) {
    return askPassphrase(account, 'backUp', (passphrase) => backUpKeys(account, passphrase).then(handOut));
}

export async function replace(account) {
    if (await askPassphrase(account, 'replace', (passphrase) => replaceKey(account, passphrase))) {
        showSnackbar(t('replace.done'));
    }
}

/** @returns {Promise<boolean>} whether a new code was made and confirmed */
export async function createRecoveryCode(account) {
    const passphrase = await askPassphrase(account, 'recovery.create', (passphrase) =>
        openLatestKeys(account, {passphrase}),
    );
    return Boolean(
        passphrase && (await present(RecoveryCodeDialog, {account, passphrase, ...(await run('createRecovery'))})),
    );
}

export async function importOwnKey(account, bytes) {
    const found = await readPrivateKeys(bytes);
    if (await ensurePassphrase(account)) await present(ImportOwnKeyDialog, {account, found});
}
