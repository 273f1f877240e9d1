import { useEffect, useMemo, useRef } from 'react';

/** Moves the focus up and down a column of inputs, past the rows that have none. */
export function useCellFocus(rows) {
  const inputs = useRef(new Map());
  const latestRows = useRef(rows);
  useEffect(() => {
    latestRows.current = rows;
  });

  return useMemo(
    () => ({
      refFor: (rowKey, field) => (input) => {
        if (input) inputs.current.set(`${rowKey} ${field}`, input);
        else inputs.current.delete(`${rowKey} ${field}`);
      },
      move(rowKey, field, step) {
        const keys = latestRows.current.flatMap(({ key, kind }) => (kind === 'group' ? [] : key));
        inputs.current.get(`${keys[keys.indexOf(rowKey) + step]} ${field}`)?.focus();
      },
    }),
    [],
  );
}
