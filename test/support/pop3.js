import assert from 'node:assert/strict';
import {connectLines, lines} from './lineClient.js';

/** A POP3 client. It signs in if given an account. */
export async function connectPop3(port, account, options) {
    const pop = await connectLines(port, options);
    assert.match(await pop.line(), /^\+OK/);

    /** The body of a multi-line answer, with doubled dots undone. */
    pop.body = async () => {
        const texts = [];
        for (let line; (line = await pop.line()) !== '.';) texts.push(lines(line.replace(/^\./, '')));
        return texts.join('');
    };
    pop.ok = async (command) => assert.match(await pop.ask(command), /^\+OK/);
    pop.multiline = (command) => pop.ok(command).then(pop.body);

    if (account) {
        await pop.ok(`USER ${account.address}`);
        await pop.ok(`PASS ${account.password}`);
    }
    return pop;
}
