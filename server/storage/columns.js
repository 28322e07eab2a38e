import sql, {join, raw} from 'sql-template-tag';

const BINARY_TYPE_IDS = {bytea: 17, text: 25};
const INTEGER_TYPE_ID = 23;
const ARRAY_HEAD_BYTES = 20;

// Dimensions, whether it has nulls, element type, length and first index.
const arrayHead = (typeId, length, hasNulls) => [1, Number(hasNulls), typeId, length, 1];

/** PostgreSQL's binary form of an array. As text, bytes would double in size and every quote need an escape. */
function binaryArray(values, typeId) {
    const lengths = values.map((value) => (value == null ? -1 : Buffer.byteLength(value)));
    const array = Buffer.allocUnsafe(lengths.reduce((sum, length) => sum + 4 + Math.max(length, 0), ARRAY_HEAD_BYTES));
    let at = 0;
    for (const number of arrayHead(typeId, values.length, lengths.includes(-1))) at = array.writeInt32BE(number, at);
    values.forEach((value, index) => {
        at = array.writeInt32BE(lengths[index], at);
        if (value == null) return;
        if (typeof value === 'string') array.write(value, at);
        else array.set(value, at);
        at += lengths[index];
    });
    return array;
}

/** An `integer[]` that neither side has to spell out in digits. */
export function integersOf(numbers) {
    const head = arrayHead(INTEGER_TYPE_ID, numbers.length, false);
    // Each number follows its length.
    const words = new Int32Array(head.length + 2 * numbers.length).fill(Int32Array.BYTES_PER_ELEMENT);
    words.set(head);
    for (let at = 0; at < numbers.length; at++) words[head.length + 2 * at + 1] = numbers[at];
    return sql`${Buffer.from(words.buffer).swap32()}::int[]`;
}

/**
 * Hands any number of rows to one prepared statement, as a table named `given` with their `position` from 1.
 * @param {Record<string, [string, Function]>} columns each column's SQL type, and how to get it from a row
 */
export function columnsOf(rows, columns) {
    const names = raw(`given (${Object.keys(columns)}, position)`);
    if (rows.length === 1) {
        const values = Object.values(columns).map(([type, read]) => sql`${read(rows[0])}::${raw(type)}`);
        return sql`(select ${join(values)}, 1) ${names}`;
    }
    const arrays = Object.values(columns).map(([type, read]) => {
        const values = rows.map(read);
        const array = type in BINARY_TYPE_IDS ? binaryArray(values, BINARY_TYPE_IDS[type]) : values;
        return sql`${array}::${raw(type)}[]`;
    });
    return sql`unnest(${join(arrays)}) with ordinality ${names}`;
}
