import {readFileSync, unwatchFile, watchFile} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {StartupError} from '../storage/startupError.js';

/**
 * The server's TLS certificate, read again when its files change.
 * Listeners take `options` or `secureContext` anew for each connection, or subscribe with `onReload`.
 */
export function watchCertificate({settings, log}) {
    const files = [settings.tlsCertFile, settings.tlsKeyFile];
    const subscribers = [];

    function read() {
        const [cert, key] = files.map((file) => readFileSync(file));
        const options = {cert, key, minVersion: 'TLSv1.2'};
        return {options, secureContext: createSecureContext(options)};
    }

    function reload() {
        try {
            Object.assign(certificate, read());
        } catch (err) {
            // A renewal writes the two files one after the other; the second write reloads again.
            log.warn({err}, 'kept the old certificate');
            return;
        }
        subscribers.forEach((subscriber) => subscriber(certificate.options));
        log.info('reloaded the certificate');
    }

    const certificate = {
        reload,
        onReload: (subscriber) => subscribers.push(subscriber),
        close: () => files.forEach((file) => unwatchFile(file, reload)),
    };
    try {
        Object.assign(certificate, read());
    } catch (error) {
        throw new StartupError(`TLS_CERT_FILE and TLS_KEY_FILE are not a certificate and its key (${error.code}).`);
    }
    // Polling follows the symbolic links that certbot swaps, which fs.watch does not.
    files.forEach((file) => watchFile(file, {persistent: false, interval: 1000}, reload));
    return certificate;
}
