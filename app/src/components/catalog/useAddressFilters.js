import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

/** `[filters, changeFilters]`, kept in the screen's address so that they outlive a reload. */
export function useAddressFilters(readFilters) {
  const { params } = useRoute();
  const { setParams } = useNavigation();
  return [useMemo(() => readFilters(params), [readFilters, params]), setParams];
}
