import {capabilitiesOf} from './capabilities.js';
import {no} from './failures.js';

/** The state of one IMAP connection. */
export class Session {
    actor = null;
    /** @type {import('./selection.js').Selection | null} */
    selection = null;
    condstore = false;
    qresync = false;
    isOver = false;

    constructor(ctx, connection) {
        this.ctx = ctx;
        this.connection = connection;
    }

    untagged(text) {
        this.connection.output.text(`* ${text}\r\n`);
    }

    requirePrivacy() {
        if (!this.connection.takesPasswords) throw no('PRIVACYREQUIRED', 'Use STARTTLS before sending a password.');
    }

    /** @returns {string} the text of the tagged OK */
    async signIn(credentials) {
        this.actor = await this.connection.signIn(credentials);
        return `[CAPABILITY ${capabilitiesOf(this)}] Signed in.`;
    }

    /** RFC 7162 §3.1: any use of change numbers turns them on for the rest of the connection. */
    enableCondstore() {
        if (!this.condstore) this.selection?.reportSettledChange();
        this.condstore = true;
    }
}
