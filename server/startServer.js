import {openContext} from './context.js';
import {listenHttp} from './http/listener.js';
import {listenMetrics} from './http/metrics.js';
import {listenImap} from './imap/listener.js';
import {watchCertificate} from './net/certificate.js';
import {listenPop3} from './pop3/listener.js';
import {listenInbound} from './smtp/inbound.js';
import {listenSubmission} from './smtp/submission.js';
import {StartupError} from './storage/startupError.js';

// HTTP comes last, so /health answers only once every listener is up.
const LISTENERS = [listenInbound, listenSubmission, listenImap, listenPop3, listenMetrics, listenHttp];

/**
 * Starts one server process from its parts.
 * @param {{settings, clock: {now(): Date}, resolver: (name, type) => Promise, log}} parts
 */
export async function startServer(parts) {
    const certificate = parts.settings.tlsCertFile ? watchCertificate(parts) : null;
    const ctx = await openContext(parts);
    ctx.certificate = certificate;
    ctx.ports = {};

    const listeners = [];
    async function stop() {
        certificate?.close();
        await Promise.all(listeners.map((listener) => listener.close()));
        await ctx.close();
    }

    try {
        await ctx.callHooks('onStart', ctx);
        for (const listen of LISTENERS) {
            const listener = await listen(ctx);
            listeners.push(listener);
            Object.assign(ctx.ports, listener.ports);
        }
    } catch (error) {
        await stop();
        if (error.syscall !== 'listen') throw error;
        throw new StartupError(`Cannot listen on ${error.address}:${error.port} (${error.code}); set another port.`);
    }
    ctx.timedWork.start();
    return {ctx, stop};
}
