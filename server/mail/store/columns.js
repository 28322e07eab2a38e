import sql, {join, raw} from 'sql-template-tag';

const BINARY_TYPE_IDS = {bytea: 17, text: 25};
const ARRAY_HEAD_BYTES = 20;

/** PostgreSQL's binary form of an array. As text, bytes would double in size and every quote need an escape. */
function binaryArray(values, typeId) {
    const lengths = values.map((value) => (value == null ? -1 : Buffer.byteLength(value)));
    const array = Buffer.allocUnsafe(lengths.reduce((sum, length) => sum + 4 + Math.max(length, 0), ARRAY_HEAD_BYTES));
    let at = 0;
    // Dimensions, whether it has nulls, element type, length and first index.
    for (const number of [1, Number(lengths.includes(-1)), typeId, values.length, 1])
        at = array.writeInt32BE(number, at);
    values.forEach((value, index) => {
        at = array.writeInt32BE(lengths[index], at);
        if (value == null) return;
        if (typeof value === 'string') array.write(value, at);
        else array.set(value, at);
        at += lengths[index];
    });
    return array;
}

/**
 * Hands any number of rows to one prepared statement, as a table named `given` with their `position` from 1.
 * @param {Record<string, [string, Function]>} columns each column's SQL type, and how to get it from a row
 */
export function columnsOf(rows, columns) {
    const arrays = Object.values(columns).map(([type, read]) => {
        const values = rows.map(read);
        const array = type in BINARY_TYPE_IDS ? binaryArray(values, BINARY_TYPE_IDS[type]) : values;
        // The subquery hides the array's length from the planner, which would otherwise plan each batch anew.
        return sql`(select ${array}::${raw(type)}[])`;
    });
    return sql`unnest(${join(arrays)}) with ordinality given (${raw(Object.keys(columns).join())}, position)`;
}
