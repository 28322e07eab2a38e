import {stretchPassword} from '../../helpers/crypto/protection.js';
import {unlock} from '../../helpers/keys/lock.js';
import {openMessage, sealMessage, sealWithPassword} from '../../helpers/keys/messages.js';
import {readMessage} from '../../common/mime/read.js';
import {openDeviceAccount} from './deviceAccount.js';
import {eventually} from './eventually.js';
import {signUpForMail} from './mail.js';
import {createMemoryDisk} from './memoryDisk.js';

/** Signs up, and adds the app's unlocked account as `device`, with ways to send and open mail through it. */
export async function signUpWithDevice(server, local, fields) {
    const person = await signUpForMail(server, local, fields);
    const disk = createMemoryDisk();
    const device = await openDeviceAccount(server, person, disk);
    await unlock(device, {passphrase: person.passphrase});

    async function post({from, to, cc, bcc, mailboxId}, {ciphertext, bccKeys, protection}) {
        const {id} = await person.api.upload('/attachments', {name: 'mail', bytes: ciphertext}, {mailboxId});
        return person.api.post('/messages', {mailboxId, from, to, cc, bcc, ciphertext: {id, bcc: bccKeys}, protection});
    }
    const usual = {from: person.address, mailboxId: person.mailboxId, subject: 'Merger', text: 'We sign on Friday.'};

    return {
        ...person,
        device,
        disk,
        async sendSealed(fields) {
            const mail = {...usual, ...fields};
            return post(mail, await sealMessage(device, mail, mail));
        },
        async sendProtected(fields) {
            const mail = {...usual, hint: 'The bird', ...fields};
            return post(mail, await sealWithPassword(device, mail, mail));
        },
        /** Waits for the Inbox's copy of a sent message, and returns its bytes. */
        async rawOf({messageIdHeader}, mailboxId = person.mailboxId) {
            const {id} = await eventually(async () => {
                const {items} = await person.api.get(`/mailboxes/${mailboxId}/messages?folder=inbox`);
                return items.find((message) => message.messageIdHeader === messageIdHeader) ?? false;
            });
            return person.api.get(`/messages/${id}/raw`);
        },
        async open(sent, mailboxId = person.mailboxId) {
            return openMessage(device, await this.rawOf(sent, mailboxId), {mailboxId});
        },
    };
}

/** Takes the notice of a protected message off the relay. */
export async function takeProtectedLink(server, address) {
    const {raw} = await server.relay.takeMailTo(address);
    const [url, token] = /\S+\/m\/(\S+)/.exec((await readMessage(raw)).sections[0].text);
    const path = `/protected/${token}`;
    return {raw, url, path, stretch: async (password) => stretchPassword(password, (await server.api.get(path)).salt)};
}
