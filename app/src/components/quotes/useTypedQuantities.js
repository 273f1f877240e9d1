import { useCallback, useMemo, useState } from 'react';

/** What is wrong with the quantities that are being typed, in words, by the id of their line. */
export function useTypedQuantities() {
  const [errors, setErrors] = useState({});
  const setError = useCallback(
    (id, error) => setErrors((others) => ({ ...others, [id]: error })),
    [],
  );
  return useMemo(() => ({ errors, setError }), [errors, setError]);
}
