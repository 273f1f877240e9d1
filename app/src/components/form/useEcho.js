import { startTransition, useCallback, useOptimistic } from 'react';

/** An input's props, with which a key shows at once. The rest of its form follows in the background. */
export function useEcho({ value: held, onChangeText: onChange }) {
  const [value, echo] = useOptimistic(held);
  const onChangeText = useCallback(
    (typed) =>
      startTransition(() => {
        echo(typed);
        onChange(typed);
      }),
    [echo, onChange],
  );
  return { value, onChangeText };
}
