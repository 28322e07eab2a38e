import {forbidden, invalid} from '../../common/errors.js';
import {MAX_SHORT_COMMAND_BYTES} from '../../common/limits.js';

/** Reads the credentials of SASL PLAIN (RFC 4616), and asks for them unless they came with the command. */
export async function readPlainCredentials(connection, initialResponse) {
    if (!initialResponse) {
        connection.output.text('+ \r\n');
        await connection.flush();
    }
    const response = initialResponse || (await connection.input.readLine(MAX_SHORT_COMMAND_BYTES));
    if (response === '*') throw invalid('syntax', 'Signing in was cancelled.');

    const fields = Buffer.from(response, 'base64').toString().split('\0');
    if (fields.length !== 3) throw invalid('syntax', 'Expected an address and a password in base64.');
    const [actingAs, address, password] = fields;
    if (actingAs && actingAs !== address) throw forbidden('acting_as_other', 'You can sign in only as yourself.');
    return {address, password};
}
