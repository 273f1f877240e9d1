import { useTranslation } from 'react-i18next';
import { Screen, toast } from '../../../../components/kit';
import { Unconfirmed } from '../../../../components/quotes/Unconfirmed';
import { useErrorText } from '../../../../i18n/errorText';
import { useOpenOutcome } from './useOpenOutcome';

export function UnconfirmedStep({ list, sending }) {
  const { t } = useTranslation('lists');
  const errorText = useErrorText('quotes');
  const onSuccess = useOpenOutcome();
  const onError = (error) => toast(errorText(error), { failed: true });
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
