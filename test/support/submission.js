import assert from 'node:assert/strict';
import {connectLines, lines} from './lineClient.js';

/** A client of the submission port. It signs in if given an account. */
export async function connectSubmission(port, account, options) {
    const smtp = await connectLines(port, options);
    await smtp.line();
    await smtp.ask('HELO client.test');
    if (account)
        assert.match(await smtp.ask(`AUTH PLAIN ${btoa(`\0${account.address}\0${account.password}`)}`), /^235/);

    smtp.submit = async (recipient, raw) => {
        smtp.send(lines(`MAIL FROM:<${account.address}>`, `RCPT TO:<${recipient}>`, 'DATA'));
        for (const expected of [/^250/, /^250/, /^354/]) assert.match(await smtp.line(), expected);
        assert.match(await smtp.ask(`${raw.replace(/^\./gm, '..')}.`), /^250/);
    };
    return smtp;
}
