/**
 * Hands a list's rows to cells. While `reuses` holds, a row that comes takes the cell of one of its type that went,
 * and no cell moves. Otherwise the cells stand in the rows' order, which keyboards and screen readers follow.
 * @returns {(rows: {key: string, type: string}[], reuses: boolean) => {cell: number, row: object}[]}
 */
export function createRecycler() {
    let cells = [];
    let made = 0;
    const newCell = (row) => ({cell: made++, row});

    function inOrder(rows) {
        const cellOf = new Map(cells.map(({cell, row}) => [row.key, cell]));
        return rows.map((row) => (cellOf.has(row.key) ? {cell: cellOf.get(row.key), row} : newCell(row)));
    }

    function inPlace(rows) {
        const unplaced = new Map(rows.map((row) => [row.key, row]));
        const take = (row) => unplaced.delete(row?.key) && row;
        const staying = cells.map(({row}) => take(unplaced.get(row.key)));
        const filled = cells.flatMap(({cell, row: {type}}, position) => {
            const row = staying[position] || take([...unplaced.values()].find((other) => other.type === type));
            return row ? {cell, row} : [];
        });
        return [...filled, ...[...unplaced.values()].map(newCell)];
    }

    return (rows, reuses) => (cells = reuses ? inPlace(rows) : inOrder(rows));
}
