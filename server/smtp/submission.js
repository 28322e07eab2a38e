// Message submission for mail clients (RFC 6409).
import {signedOut} from '../../common/errors.js';
import {MAX_MESSAGE_BYTES} from '../../common/limits.js';
import {watchAccess} from '../accounts/credentials.js';
import {authenticateClient} from '../accounts/passwords.js';
import {holdInMemory} from '../mail/arrival/holding.js';
import {messageTooLarge} from '../mail/sending/queue.js';
import {mailboxToSendAs} from '../mail/sending/senders.js';
import {submitMessage} from '../mail/sending/submit.js';
import {answering, listenSmtp} from '../net/smtpListener.js';

// By a refusal's status. A person is waiting, so whatever they must mend themselves is final.
const SIGN_IN_REPLIES = {401: 535, 403: 535, 429: 454, 503: 454}; // RFC 4954 §6
const MAIL_REPLIES = {400: 554, 401: 530, 403: 550, 413: 552, 507: 552};

// RFC 6409 §3.2: read receipts name no sender. They leave under the user's own address.
const senderOf = ({address}, actor) => address || actor.address;

export async function listenSubmission(ctx) {
    async function signIn({username, password}, session) {
        const actor = await authenticateClient(ctx, {address: username, password, ip: session.remoteAddress});
        const close = () => listener.disconnect(session, 'Access was revoked. Sign in again.');
        if (session.canReply()) session.stopWatching = watchAccess(ctx, actor, close);
        return {user: actor};
    }

    async function checkSender(sender, {user: actor}) {
        if (!actor) throw signedOut();
        await mailboxToSendAs(ctx, actor, senderOf(sender, actor));
    }

    async function submit(stream, {user: actor, envelope}) {
        const mail = {from: senderOf(envelope.mailFrom, actor), to: envelope.rcptTo.map(({address}) => address)};
        const limit = {maxBytes: MAX_MESSAGE_BYTES, refusal: messageTooLarge()};
        await holdInMemory(ctx, stream, limit, (raw) => submitMessage(ctx, actor, {...mail, raw}));
    }

    const listener = await listenSmtp(ctx, 'submission', {
        allowInsecureAuth: ctx.settings.loopbackOnly,
        // Not even offered, since a client would have sent the password by the time that it is refused.
        onConnect(session, done) {
            if (!session.secure && !ctx.settings.loopbackOnly) session.disabledCommands = ['AUTH'];
            done();
        },
        onSecure(socket, session, done) {
            delete session.disabledCommands;
            done();
        },
        onAuth: answering(ctx, SIGN_IN_REPLIES, signIn),
        onMailFrom: answering(ctx, MAIL_REPLIES, checkSender),
        onData: answering(ctx, MAIL_REPLIES, submit),
    });
    return listener;
}
