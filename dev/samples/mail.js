import {randomUUID} from 'node:crypto';
import {splitAddress} from '../../common/addresses.js';
import {buildMessage} from '../../common/mime/build.js';
import {DAY, HOUR} from '../../common/units.js';
import {LETTERS, STUDIO_LETTERS} from './mail/letters.js';

const LABELS = {Clients: '#007AFF', Invoices: '#FF9500', Family: '#34C759', Travel: '#AF52DE'};

/** Imported, not delivered, so that the mail keeps its dates. Letters with one subject answer each other. */
async function file({api}, mailbox, letters, {now, folderIds = {}, labelIds = {}}) {
    const me = {name: mailbox.name, address: mailbox.address};
    const threads = new Map();
    for (const {hoursAgo, folder = 'inbox', unread, starred, labels = [], ...fields} of letters) {
        const references = threads.get(fields.subject) ?? [];
        const messageId = `<${randomUUID()}@mail.example>`;
        threads.set(fields.subject, [...references, messageId]);
        const bytes = buildMessage({
            ...{from: me, to: me, ...fields, messageId, references},
            subject: references.length > 0 ? `Re: ${fields.subject}` : fields.subject,
            inReplyTo: references.at(-1),
            date: new Date(now - hoursAgo * HOUR),
        });
        const path = `/mailboxes/${mailbox.id}`;
        const folderId = folderIds[folder] ?? folder;
        await api.upload(`${path}/import`, {name: 'sample.eml', bytes}, {folder: folderId});
        const {items} = await api.get(`${path}/messages?folder=${folderId}`);
        const {id} = items.find(({messageIdHeader}) => messageIdHeader === messageId);
        await api.patch(`/messages/${id}`, {read: !unread, starred, labelIds: labels.map((name) => labelIds[name])});
    }
}

export default async function seedMail({people: {ada, ben, cleo}, workspace, receive, now}) {
    const {api} = ada;
    const {domain} = splitAddress(ada.address);
    const [own] = (await api.get('/mailboxes')).items;
    const addFolder = async (name, parentId) => (await api.post(`/mailboxes/${own.id}/folders`, {name, parentId})).id;
    const projects = await addFolder('Projects');
    const folderIds = {receipts: await addFolder('Receipts'), ferry: await addFolder('Ferry signs', projects)};
    const labelIds = {};
    for (const [name, color] of Object.entries(LABELS)) {
        labelIds[name] = (await api.post('/labels', {scope: 'mail', name, color})).id;
    }
    await file(ada, own, LETTERS, {now, folderIds, labelIds});
    await api.patch(`/mailboxes/${own.id}`, {signature: 'Ada Lindqvist\nHarbour Studio'});
    await api.post(`/mailboxes/${own.id}/rules`, {
        name: 'File receipts',
        conditions: [{field: 'subject', value: 'receipt'}],
        actions: {folderId: folderIds.receipts, markRead: true},
    });

    const studio = await api.post('/mailboxes', {
        workspaceId: workspace.id,
        local: 'harbour',
        domain,
        name: 'Harbour Studio',
    });
    await workspace.grant(ben, studio.id, 'write');
    await workspace.grant(cleo, studio.id, 'read');
    await file(ada, studio, STUDIO_LETTERS, {now});

    const forged = {from: {name: 'Account Team', address: `support@${domain}`}, to: ada.address, date: now};
    const text = 'Your mailbox will be closed today. Reply with your password to keep it.';
    const raw = Buffer.from(buildMessage({...forged, subject: 'Action required', text}));
    await receive({from: 'bulk@offers.example', to: [ada.address], raw});
    await api.post('/messages', {
        to: [ben, cleo].map(({displayName: name, address}) => ({name, address})),
        subject: 'Lunch on Friday',
        bodyHtml: '<p>The noodle place by the swing bridge has reopened. Half past twelve, on the studio?</p>',
    });
    await api.post('/messages', {
        to: ['Oliver Whitfield <olly@whitfield.example>'],
        subject: 'Good luck today',
        bodyHtml: '<p>You know the material better than anyone in that room. Call me afterwards.</p>',
        sendAt: new Date(new Date(now.getTime() + 3 * DAY).setHours(8, 0, 0, 0)),
    });
}
