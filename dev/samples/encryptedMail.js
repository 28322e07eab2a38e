import {randomUUID} from 'node:crypto';
import {wrapEncrypted} from '../../common/mime/pgpMime.js';
import {autocryptHeader, generateKey, publicKeyOf} from '../../common/pgp/keys.js';
import {HOUR} from '../../common/units.js';
import {openKeyring} from '../../helpers/crypto/keyring.js';
import {sealMail, sealProtectedMail, startConversation} from '../../helpers/crypto/mail.js';

const LINK_PASSWORD = 'harbour lights';

const personOf = ({displayName, address}) => ({name: displayName, address});

async function senderKeys(person) {
    const {privateKeys} = await openKeyring(person, person);
    return {publicKey: person.publicKey, signingKey: privateKeys[0]};
}

async function send({api}, to, {ciphertext, protection}) {
    const upload = await api.upload('/attachments', {name: 'mail', bytes: ciphertext});
    await api.post('/messages', {to, ciphertext: {id: upload.id}, protection});
}

async function fromColleague(ben, ada) {
    const {publicKey, signingKey} = await senderKeys(ben);
    const figures = 'Name,Now,Proposed\nAda,5200,5400\nBen,4900,5150\nCleo,4300,4700\n';
    const fields = {
        from: personOf(ben),
        to: [personOf(ada)],
        subject: 'Salaries for next year',
        text: 'Hi Ada,\n\nMy proposal is attached. If the ferry contract is renewed, we can afford all three raises from April.\n\nCan we go through it before Thursday?\n\nBen',
        attachments: [{name: 'salaries.csv', mime: 'text/csv', bytes: Buffer.from(figures)}],
    };
    await send(ben, fields.to, await sealMail(fields, {publicKeys: [ada.publicKey, publicKey], signingKey}));
}

/** From someone whose key Ada does not have yet, so that the message offers it. */
async function fromOutside({receive, now}, ada) {
    const from = {name: 'Imogen Hale', address: 'imogen@hale-legal.example'};
    const signingKey = await generateKey(from);
    const fields = {
        from,
        to: [personOf(ada)],
        date: new Date(now - 3 * HOUR),
        messageId: `${randomUUID()}@hale-legal.example`,
        subject: 'The studio lease: two clauses to change',
        text: 'Dear Ada,\n\nThe draft is sound, apart from the notice period in clause 7 and the repairs in clause 12. Please do not sign before I have spoken to the landlord.\n\nKind regards,\nImogen',
    };
    const {ciphertext} = await sealMail(fields, {publicKeys: [ada.publicKey], signingKey});
    const headers = await autocryptHeader(await publicKeyOf(signingKey), from.address);
    await receive({
        from: from.address,
        to: [ada.address],
        raw: Buffer.from(wrapEncrypted({...fields, headers}, ciphertext)),
    });
}

async function withPassword(ada, now) {
    const fields = {
        from: personOf(ada),
        to: [{name: 'Tomas Reyes', address: 'tomas@reyes-accounts.example'}],
        date: new Date(now),
        subject: 'Figures for the tax return',
        text: 'Hello Tomas,\n\nWe closed the year at 312,400, with 41,900 still to be invoiced. You can reply right here.\n\nAda',
    };
    const conversation = await startConversation(LINK_PASSWORD, 'What you see from our window at night');
    const addresses = [ada.address, fields.to[0].address];
    await send(ada, fields.to, await sealProtectedMail(fields, {...conversation, addresses}, await senderKeys(ada)));
}

export default async function encryptedMail(world) {
    const {ada, ben} = world.people;
    await fromOutside(world, ada);
    await fromColleague(ben, ada);
    await withPassword(ada, world.now);
}
