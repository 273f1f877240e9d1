import { useTranslation } from 'react-i18next';
import { ShopLogo } from '../../../../components/catalog/ShopLogo';
import { ListGroup, ListRow, Screen, useErrorToast } from '../../../../components/kit';
import { Unconfirmed } from '../../../../components/quotes/Unconfirmed';
import { useOpenOutcome } from './useOpenOutcome';

export function UnconfirmedStep({ list, shops: { findings }, sending }) {
  const { t } = useTranslation('lists');
  const onError = useErrorToast('quotes');
  const onSuccess = useOpenOutcome();
  const { asks } = sending.unconfirmed.request;
  const known = asks.flatMap(({ request }) => findings.shops[request.businessId] ?? []);
  return (
    <Screen
      title={list.name || t('untitled')}
      subtitle={t('quotes:items.count', { count: list.items.length })}
      width="narrow"
    >
      {known.length > 0 && (
        <ListGroup>
          {known.map((shop) => (
            <ListRow key={shop.id} leading={<ShopLogo shop={shop} size={40} />} title={shop.name} />
          ))}
        </ListGroup>
      )}
      <Unconfirmed
        count={asks.length}
        busy={sending.isPending}
        onPress={() => sending.mutate(null, { onSuccess, onError })}
      />
    </Screen>
  );
}
