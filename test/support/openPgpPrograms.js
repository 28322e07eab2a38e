import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** A folder to run outside programs in. `run` returns `{stdout, stderr}`, and throws unless the program succeeds. */
function workFolder() {
    const home = mkdtempSync(path.join(os.tmpdir(), 'letterlock-pgp-'));
    let files = 0;
    return {
        home,
        file(content) {
            const name = path.join(home, `file-${files++}`);
            writeFileSync(name, content);
            return name;
        },
        run(program, words, input) {
            const {status, stdout, stderr, error} = spawnSync(program, words, {input, cwd: home, maxBuffer: Infinity});
            if (status !== 0) throw new Error(`${program} ${words.join(' ')}: ${error ?? stderr}`);
            return {stdout, stderr: stderr.toString()};
        },
        remove: () => rmSync(home, {recursive: true, force: true}),
    };
}

/** GnuPG with a keyring of its own, and no way to the network. */
export function openGpg() {
    const {home, run, remove, file} = workFolder();
    const always = [
        '--homedir',
        home,
        '--batch',
        '--yes',
        '--disable-dirmngr',
        '--pinentry-mode=loopback',
        '--trust-model=always',
        '--status-fd=2',
    ];
    const gpg = (words, input, passphrase = '') =>
        run('gpg', [...always, `--passphrase=${passphrase}`, ...words], input);
    return {
        run: gpg,
        file,
        newKey(address, algorithm = 'future-default') {
            gpg(['--quick-gen-key', `Outsider <${address}>`, algorithm, 'default', 'never']);
            return gpg(['--export', '--armor', address]).stdout.toString();
        },
        encrypt: (bytes, publicKey) =>
            gpg(['--sign', '--encrypt', '--armor', '--recipient-file', file(publicKey)], bytes).stdout,
        decrypt(armored, signerKey) {
            gpg(['--import'], signerKey);
            const {stdout, stderr} = gpg(['--decrypt'], armored);
            return {bytes: stdout, verified: stderr.includes('GOODSIG')};
        },
        decryptWithBackup(armored, backup, passphrase) {
            gpg(['--import'], backup, passphrase);
            return gpg(['--decrypt'], armored, passphrase).stdout;
        },
        close() {
            spawnSync('gpgconf', ['--homedir', home, '--kill', 'all']);
            remove();
        },
    };
}

/** Sequoia's sq, as Debian 12 has it. */
export function openSq() {
    const {run, remove, file} = workFolder();
    const sq = (words, input) => run('sq', words, input);
    return {
        newKey(address) {
            sq(['key', 'generate', '--userid', `<${address}>`, '--export', 'own.key']);
            return sq(['key', 'extract-cert', 'own.key']).stdout.toString();
        },
        encrypt: (bytes, publicKey) =>
            sq(['encrypt', '--signer-key', 'own.key', '--recipient-cert', file(publicKey)], bytes).stdout,
        decrypt(armored, signerKey) {
            const {stdout, stderr} = sq(
                ['decrypt', '--recipient-key', 'own.key', '--signer-cert', file(signerKey)],
                armored,
            );
            return {bytes: stdout, verified: stderr.includes('1 good signature')};
        },
        decryptWithBackup(armored, backup, passphrase) {
            // It reads a passphrase only from a terminal, and one key from a file.
            sq(['keyring', 'split', '--prefix', 'backup', file(backup)]);
            const command = `sq decrypt $(printf -- '--recipient-key %s ' backup*) --output plain ${file(armored)}`;
            run('script', ['--quiet', '--return', '--command', command, '/dev/null'], `${passphrase}\n`);
            return run('cat', ['plain']).stdout;
        },
        close: remove,
    };
}

/** RNP, which is what Thunderbird runs. */
export function openRnp() {
    const {home, run, remove, file} = workFolder();
    const rnp = (words, input, password = '') =>
        run('rnp', ['--homedir', home, '--password', password, '--output', '-', ...words], input);
    const keys = (words) => run('rnpkeys', ['--homedir', home, '--password', '', ...words]).stdout.toString();
    let own;
    return {
        newKey(address) {
            own = address;
            keys(['--generate-key', '--userid', address]);
            return keys(['--export-key', address]);
        },
        encrypt(bytes, publicKey) {
            const [fingerprint] = /\b[0-9a-f]{40}\b/.exec(keys(['--import', file(publicKey)]));
            return rnp(['--encrypt', '--sign', '--armor', '--userid', own, '--recipient', fingerprint], bytes).stdout;
        },
        decrypt(armored, signerKey) {
            keys(['--import', file(signerKey)]);
            const {stdout, stderr} = rnp(['--decrypt'], armored);
            return {bytes: stdout, verified: stderr.includes('Good signature')};
        },
        decryptWithBackup(armored, backup, passphrase) {
            keys(['--import', file(backup)]);
            return rnp(['--decrypt'], armored, passphrase).stdout;
        },
        close: remove,
    };
}

export const armorIn = (raw) => /-----BEGIN PGP MESSAGE-----[^]*-----END PGP MESSAGE-----\s/.exec(Buffer.from(raw))[0];
