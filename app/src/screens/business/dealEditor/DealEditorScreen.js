import { idList } from '@lukluk/domain/catalog/filters';
import { useMemo } from 'react';
import { hasContent, PlaceholderScreen } from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { useOwnDeal } from '../../../services/planner';
import { serverNow } from '../../../stores/serverClock';
import { DealForm } from './DealForm';
import { newValues, rerunValues, valuesOf } from './dealValues';

function NewDeal({ business, source, products }) {
  const start = useMemo(() => {
    const calendar = { timezone: business.timezone, now: serverNow() };
    if (source) return rerunValues(source, calendar);
    return { ...newValues(calendar), productIds: idList.safeParse(products).data ?? [] };
  }, [business.timezone, source, products]);
  return <DealForm business={business} start={start} />;
}

function EditedDeal({ business, source }) {
  const start = useMemo(() => valuesOf(source, business.timezone), [source, business.timezone]);
  return <DealForm business={business} deal={source} start={start} />;
}

function FromStoredDeal({ editor: Editor, business, dealId }) {
  const query = useOwnDeal(business.id, dealId);
  if (hasContent(query)) return <Editor business={business} source={query.data} />;
  return <PlaceholderScreen query={query} />;
}

/** A new deal may start with some `products`, or as a past deal that is run `again`. */
export function DealEditorScreen({ route }) {
  const { businessId, dealId, products, again } = route.params;
  const business = useBusiness(businessId).data;
  if (dealId !== 'new') return <FromStoredDeal editor={EditedDeal} {...{ business, dealId }} />;
  if (again) return <FromStoredDeal editor={NewDeal} business={business} dealId={again} />;
  return <NewDeal business={business} products={products} />;
}
