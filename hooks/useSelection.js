import {useCallback, useMemo, useState} from 'react';

/** The rows that are ticked. `ids` is null while the list is not in selection mode. */
export function useSelection(rows) {
    const [ids, setIds] = useState(null);
    const toggle = useCallback(
        (row) =>
            setIds((before) => {
                const after = new Set(before);
                return after.delete(row.id) ? after : after.add(row.id);
            }),
        [],
    );
    return {
        ids,
        rows: useMemo(() => (ids ? rows.filter(({id}) => ids.has(id)) : []), [rows, ids]),
        toggle,
        selectNone: () => setIds(new Set()),
        selectAll: () => setIds(new Set(rows.map(({id}) => id))),
        end: () => setIds(null),
    };
}
