import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';

/**
 * `[filters, changeFilters]`, kept in the screen's address so that they outlive a reload. New words
 * arrive in the background: given to a memoised list, they hold up no key press.
 */
export function useAddressFilters(readFilters) {
  const { params } = useRoute();
  const { setParams } = useNavigation();
  const latest = useMemo(() => readFilters(params), [readFilters, params]);
  const deferred = useDeferredValue(latest);
  return [latest.q === deferred.q ? latest : deferred, setParams];
}
