import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bodyHtml} from '../../../common/html/body.js';
import {bodyText, htmlToText} from '../../../common/html/toText.js';
import {readMessage} from '../../../common/mime/read.js';
import {leavesOf} from '../../../common/mime/parts.js';
import {expectedSamples, needsSamples, readSample} from '../../support/samples.js';

const collapse = (text) => text.replace(/\s+/g, ' ');

test('mail written by other programs is read right', needsSamples, async (t) => {
    for (const [file, expected] of expectedSamples('mail').filter(([name]) => name.endsWith('.eml'))) {
        await t.test(file, async () => {
            const message = await readMessage(readSample('mail', file));
            const named = new Set(leavesOf(message.root).flatMap((part) => (part.name ? part.id : [])));
            const names = (inline) =>
                message.attachments
                    .filter((each) => named.has(each.id) && each.inline === inline)
                    .map(({name}) => name);

            assert.equal(message.subject, expected.subject ?? '');
            assert.equal(message.from.address.toLowerCase(), expected.from.toLowerCase());
            assert.deepEqual(names(false), expected.attachments);
            assert.deepEqual(names(true), expected.inlineImages ?? []);
            for (const text of [bodyText(message), htmlToText(bodyHtml(message), {links: false})]) {
                assert.ok(collapse(text).includes(expected.textContains ?? ''), text.slice(0, 300));
            }
        });
    }
});
