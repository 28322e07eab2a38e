import {DAY} from '../../common/units.js';
import {run} from '../../helpers/crypto/engine.js';
import {createClient} from '../client.js';
import {landscape, onePagePdf} from '../sampleFiles.js';

const PACKING_LIST = `# Lofoten, five days

- Rain shell and wool layers
- Sketchbook, two soft pencils
- Camera, with the spare battery
- Ferry tickets (in the Travel folder)
`;
const budgetWith = (printing) => `Item,Amount\nRent,1450\nType licences,320\nPrinting,${printing}\nTravel,610\n`;

/** Files go in over WebDAV, which can give them an earlier date. */
function driveOf({url, now}, {address, password, api}) {
    const authorization = `Basic ${btoa(`${address}:${password}`)}`;
    return {
        folder: (name, fields) => api.post('/drive/folders', {name, ...fields}),
        async file(path, daysAgo, content) {
            const headers = {authorization, 'x-oc-mtime': (now - daysAgo * DAY) / 1000};
            await createClient(url).put(`/dav/files/${address}/${path}`, Buffer.from(content), headers);
            return (await api.get(`/drive/search?q=${encodeURIComponent(path.split('/').at(-1))}`)).items[0];
        },
    };
}

async function addEncryptedFolder(drive, owner, name, files) {
    const {id} = await drive.folder(name, {encrypted: true});
    const keys = await run('lockSharedKeyring', [await run('generateKey', {name})], [owner.publicKey]);
    await owner.api.put(`/keyrings/${id}`, {...keys, version: 0, holderIds: [owner.id]});
    for (const [fileName, daysAgo, content] of files) {
        const sealed = await run('encryptToHolders', Buffer.from(content), [owner.publicKey, keys.publicKey], fileName);
        await drive.file(`${name}/${fileName}.pgp`, daysAgo, sealed);
    }
}

async function addOwnFiles(drive, ada) {
    for (const name of ['Invoices', 'Photos', 'Travel']) await drive.folder(name);
    for (const [at, client] of ['Fjord Ferries', 'Kiln Coffee', 'Museum of Tides'].entries()) {
        const invoice = onePagePdf(`Invoice ${at + 108}`, [
            `To: ${client}`,
            'Design work, as agreed.',
            'Due in 30 days.',
        ]);
        await drive.file(`Invoices/Invoice ${at + 108}, ${client}.pdf`, 50 - 19.3 * at, invoice);
    }
    await drive.file('Photos/Morning haze.png', 33.2, landscape({sky: [214, 236, 240], land: [22, 74, 70], shift: 3}));
    await drive.file('Travel/Ferry tickets.pdf', 6.1, onePagePdf('Ferry tickets', ['Two adults, one bicycle.']));
    await drive.file('Packing list.md', 0.1, PACKING_LIST);
    await drive.file('Studio budget.csv', 12, budgetWith(180));
    const budget = await drive.file('Studio budget.csv', 2.2, budgetWith(240));
    const lease = await drive.file(
        'Studio lease.pdf',
        71.4,
        onePagePdf('Lease', ['The loft at Pier 4, for three years.']),
    );
    const poster = await drive.file('Poster study.png', 1.3, landscape());
    await ada.api.post(`/files/${poster.id}/public`);

    for (const [name, color, file] of [
        ['Tax', '#34C759', budget],
        ['Signed', '#AF52DE', lease],
    ]) {
        const label = await ada.api.post('/labels', {scope: 'drive', name, color});
        await ada.api.put(`/files/${file.id}/labels/${label.id}`);
    }
    await addEncryptedFolder(drive, ada, 'Private', [
        ['Insurance policy.pdf', 120.5, onePagePdf('Home insurance', ['Policy 4471, renewed every March.'])],
        ['Where things are.txt', 9.2, 'The spare key is with Cléo.\nThe passports are in the blue box.\n'],
    ]);
}

export default async function addDriveSamples(world) {
    const {
        people: {ada, ben, cleo},
        workspace,
    } = world;
    const drive = driveOf(world, ada);
    await addOwnFiles(drive, ada);

    const projects = await drive.folder('Projects', {workspaceId: workspace.id});
    await workspace.grant(ben, projects.id, 'write');
    await workspace.grant(cleo, projects.id, 'read');
    await drive.folder('Fjord Ferries', {parentId: projects.id});
    const shared = 'Projects (Harbour Studio)';
    await drive.file(`${shared}/How we name files.txt`, 88, 'Client, subject, then the round: Kiln menu 2.pdf\n');
    await drive.file(`${shared}/Fjord Ferries/Brief.pdf`, 15.1, onePagePdf('Brief', ['New timetables for 14 quays.']));
    await drive.file(
        `${shared}/Fjord Ferries/Timetable cover.png`,
        3.4,
        landscape({sky: [250, 200, 205], land: [70, 40, 100], shift: 1}),
    );
}
