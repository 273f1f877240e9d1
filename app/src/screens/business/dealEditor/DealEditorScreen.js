import { idList } from '@lukluk/domain/catalog/filters';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { hasContent, QueryPlaceholder, Screen } from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useOwnDeal } from '../../../services/planner';
import { DealForm } from './DealForm';

function ExistingDeal({ business, dealId }) {
  const { t } = useTranslation('planner');
  const query = useOwnDeal(business.id, dealId);
  if (hasContent(query)) return <DealForm business={business} deal={query.data} />;
  return (
    <Screen title={t('editDeal')}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

export function DealEditorScreen({ route }) {
  const { businessId, dealId, products } = route.params;
  const productIds = useMemo(() => idList.safeParse(products).data ?? [], [products]);
  const business = useBusiness(businessId).data;
  if (dealId === 'new') return <DealForm business={business} productIds={productIds} />;
  return <ExistingDeal business={business} dealId={dealId} />;
}
