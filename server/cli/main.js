// The operator's commands: `npm run admin -- COMMAND`, with the server's settings in the environment.
import {Refusal} from '../../common/errors.js';
import {openContext} from '../context.js';
import {createLog} from '../log.js';
import {realParts} from '../realParts.js';
import {readSettings} from '../settings.js';
import {StartupError} from '../storage/startupError.js';
import {COMMANDS} from './commands.js';

const [name, ...words] = process.argv.slice(2);
const command = COMMANDS.find(({usage}) => usage.split(' ')[0] === name);

if (command?.usage.split(' ').length !== words.length + 1) {
    const lines = COMMANDS.map(({usage, summary}) => `  ${usage.padEnd(36)}${summary}`);
    console.error(['Usage: npm run admin -- COMMAND', '', ...lines].join('\n'));
    process.exit(2);
}

try {
    const ctx = await openContext({...realParts(readSettings(process.env)), log: createLog(process.stderr, 'error')});
    const succeeded = await command.run(ctx, ...words).finally(ctx.close);
    process.exitCode = succeeded === false ? 1 : 0;
} catch (error) {
    if (!(error instanceof StartupError || error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exitCode = 1;
}
