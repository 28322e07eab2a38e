import {buildMessage} from '../../common/mime/build.js';
import {button} from './app.js';

/** Delivers a message by SMTP, and returns its summary. `fields` are those of `buildMessage`. */
export async function deliver(server, {address, api}, fields) {
    const {from = {name: 'Olga Outside', address: 'olga@example.org'}, to = [address]} = fields;
    const messageId = fields.messageId ?? `<${crypto.randomUUID()}@example.org>`;
    await server.receive({
        from: from.address,
        to,
        raw: Buffer.from(buildMessage({text: 'Hello', ...fields, from, to, messageId})),
    });

    for (const mailbox of (await api.get('/mailboxes')).items) {
        const {items} = await api.get(`/mailboxes/${mailbox.id}/messages`);
        const summary = items.find(({messageIdHeader}) => messageIdHeader === messageId);
        if (summary) return summary;
    }
}

/** The list's row that shows `words`. */
export const messageRow = (page, words) =>
    page.getByTestId('message-row').filter({has: page.getByText(words, {exact: true}), visible: true});

/** The frame of the last message that is open. */
export const bodyOf = (page) => page.getByTitle('Message text').filter({visible: true}).last().contentFrame();

/** Chooses a mailbox, folder or label in the drawer of a phone-sized page. */
export async function openFolder(page, name) {
    await button(page, 'Open menu').click();
    const drawer = page.getByRole('dialog', {name: 'Mailboxes'});
    await drawer.getByText(name, {exact: true}).click();
    await drawer.waitFor({state: 'detached'});
}

/** Drags a row sideways with one finger. */
export async function swipe(page, row, direction) {
    const {x, y, width, height} = await row.boundingBox();
    const [start, step] = direction === 'left' ? [0.85, -0.06] : [0.15, 0.06];
    const at = (index) => [{x: x + width * (start + step * index), y: y + height / 2}];
    const input = await page.context().newCDPSession(page);
    await input.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: at(0)});
    for (let index = 1; index <= 10; index++) {
        await input.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: at(index)});
    }
    await input.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
    await input.detach();
}

export const gone = (locator) => locator.waitFor({state: 'hidden'});

/** Presses each named button in the dialog, sheet or menu that is on top by then. */
export async function chooseInDialog(page, ...names) {
    for (const name of names) await button(page.getByRole('dialog').last(), name).click();
}
