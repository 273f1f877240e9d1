import { REQUEST_STATES } from '@lukluk/domain/quotes/states';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../kit';

/** The state that the screen's address asks for, or undefined for all. */
export function useStateFilter() {
  const { params } = useRoute();
  return REQUEST_STATES.find((state) => state === params?.state);
}

export function StateFilter() {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const chosen = useStateFilter();
  return (
    <ChipRow>
      {[undefined, ...REQUEST_STATES].map((state) => (
        <Chip
          key={state ?? 'all'}
          label={t(`states.${state ?? 'all'}`)}
          selected={state === chosen}
          onPress={() => navigation.setParams({ state })}
        />
      ))}
    </ChipRow>
  );
}
