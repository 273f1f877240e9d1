import { useTranslation } from 'react-i18next';
import { Screen, useErrorToast } from '../../../../components/kit';
import { Unconfirmed } from '../../../../components/quotes/Unconfirmed';
import { useOpenOutcome } from './useOpenOutcome';

export function UnconfirmedStep({ list, sending }) {
  const { t } = useTranslation('lists');
  const onError = useErrorToast('quotes');
  const onSuccess = useOpenOutcome();
  return (
    <Screen title={list.name || t('untitled')} width="narrow">
      <Unconfirmed
        count={sending.unconfirmed.request.asks.length}
        busy={sending.isPending}
        onPress={() => sending.mutate(null, { onSuccess, onError })}
      />
    </Screen>
  );
}
