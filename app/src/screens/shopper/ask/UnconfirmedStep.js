import { useTranslation } from 'react-i18next';
import { Screen, toast } from '../../../components/kit';
import { Unconfirmed } from '../../../components/quotes/Unconfirmed';
import { useErrorText } from '../../../i18n/errorText';
import { useOpenOutcome } from './useOpenOutcome';

export function UnconfirmedStep({ list, sending, onSent }) {
  const { t } = useTranslation('comparisons');
  const errorText = useErrorText('quotes');
  const openOutcome = useOpenOutcome(list, onSent);
  const sendAgain = () =>
    sending.mutateAsync().then(openOutcome, (error) => toast(errorText(error), { failed: true }));

  return (
    <Screen title={t('ask.title')} width="narrow">
      {sending.waitsForCart ? (
        <Unconfirmed icon="cart" label={t('common:tabs.Cart')} to={{ screen: 'Cart' }} />
      ) : (
        <Unconfirmed
          count={sending.unconfirmed.request.asks.length}
          busy={sending.isPending}
          onPress={sendAgain}
        />
      )}
    </Screen>
  );
}
