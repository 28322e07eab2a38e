import {TLSSocket} from 'node:tls';
import {MAIL_SIGN_IN_TIME} from '../../common/limits.js';
import {SECOND} from '../../common/units.js';
import {watchAccess} from '../accounts/credentials.js';
import {authenticateClient} from '../accounts/passwords.js';
import {Hangup, Input} from './input.js';
import {Output} from './output.js';

const HANGUP_PATIENCE = 2 * SECOND;

/** What IMAP and POP3 connections share: batched output, TLS, signing in, time limits and hanging up. */
export class Connection {
    #ctx;
    #admission;
    #idleTime;
    #plainSocket;
    #socket;
    #deadline;
    #hangingUp = false;
    #stopWatching;
    #drained;
    output = new Output();

    constructor(ctx, socket, {admission, idleTime}) {
        this.#ctx = ctx;
        this.#admission = admission;
        this.#idleTime = idleTime;
        this.#plainSocket = socket;
        this.ip = socket.remoteAddress ?? '';
        this.input = new Input(socket);
        this.#deadline = setTimeout(() => this.hangUp('Signing in took too long.'), MAIL_SIGN_IN_TIME);
        this.#use(socket);
    }

    #use(socket) {
        this.#socket?.setTimeout(0);
        this.#socket = socket;
        socket.setTimeout(this.#idleTime, () => this.hangUp('The connection was idle for too long.'));
        socket.on('error', () => socket.destroy());
        socket.on('drain', () => this.#drained?.());
        socket.on('close', () => {
            clearTimeout(this.#deadline);
            this.#stopWatching?.();
            this.input.stop(new Hangup());
            this.#drained?.();
        });
    }

    get isClosed() {
        return this.#socket.destroyed || this.#plainSocket.destroyed;
    }

    get offersTls() {
        return Boolean(this.#ctx.certificate) && !this.#socket.encrypted;
    }

    get takesPasswords() {
        return this.#socket.encrypted || this.#ctx.settings.loopbackOnly;
    }

    /** Sends what was written in the clear, and everything after it over TLS. */
    startTls() {
        this.#send();
        const {secureContext} = this.#ctx.certificate;
        this.#use(new TLSSocket(this.#socket, {isServer: true, secureContext}));
        this.input.switchTo(this.#socket);
    }

    /** @returns the actor. The connection ends by itself once their access is revoked. */
    async signIn({address, password}) {
        const actor = await authenticateClient(this.#ctx, {address, password, ip: this.ip});
        if (this.isClosed || this.#hangingUp) throw new Hangup();
        this.#admission.signIn(this.#plainSocket, actor);
        clearTimeout(this.#deadline);
        this.#stopWatching?.();
        this.#stopWatching = watchAccess(this.#ctx, actor, () => this.hangUpOnRevoked());
        return actor;
    }

    #send() {
        this.#socket.cork();
        for (const piece of this.output.take()) this.#socket.write(piece);
        this.#socket.uncork();
    }

    /** Sends the output, and waits while the client is behind. */
    async flush() {
        if (this.isClosed) throw new Hangup();
        this.#send();
        if (this.#socket.writableNeedDrain) await new Promise((drained) => (this.#drained = drained));
    }

    flushIfFull() {
        return this.output.isFull && this.flush();
    }

    /** Waits for work in the middle of an answer. If it fails we hang up, or the client would take our words for mail. */
    async midAnswer(work) {
        try {
            return await work;
        } catch (err) {
            if (!(err instanceof Hangup)) this.#ctx.log.error({err}, 'could not finish sending a message');
            throw new Hangup();
        }
    }

    /** Ends the conversation at its next read, so that a command under way has a moment to finish. */
    hangUp(reason) {
        if (this.#hangingUp || this.isClosed) return;
        this.#hangingUp = true;
        this.input.stop(new Hangup(reason));
        clearTimeout(this.#deadline);
        this.#deadline = setTimeout(() => this.#socket.destroy(), HANGUP_PATIENCE);
    }

    hangUpOnRevoked() {
        this.hangUp('Access was revoked. Sign in again.');
    }

    /** Sends the output and closes. A client that ended the conversation itself may take its time to read. */
    end() {
        this.#send();
        this.#socket.end(() => this.hangUp());
    }
}
