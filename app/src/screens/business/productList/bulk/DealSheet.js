import { idList } from '@lukluk/domain/catalog/filters';
import { isSale } from '@lukluk/domain/deals/planner/terms';
import { periodText, titleIn } from '@lukluk/domain/deals/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  NextPageButton,
  Notice,
  QueryState,
  RadioGroup,
  Row,
  Skeleton,
  Text,
} from '../../../../components/kit';
import { useServerNow } from '../../../../services/clock';
import { usePlannedDeals } from '../../../../services/planner';
import { useLanguage } from '../../../../stores/preferences';
import { EditSheet } from './EditSheet';

const takesProducts = (deal) => !isSale(deal);

function DealChoice({ query, timezone, ...choice }) {
  const { t } = useTranslation('deals');
  const language = useLanguage();
  const now = useServerNow();
  const optionOf = (deal) => ({
    value: deal.id,
    label: titleIn(language, deal),
    hint: periodText(deal, { language, timezone, now }),
    detail: deal.percentOff && t('percentOff', { percent: deal.percentOff }),
  });
  const options = query.data?.filter(takesProducts).map(optionOf);
  return (
    <>
      <QueryState query={query} skeleton={<Skeleton height={64} />}>
        {() => options.length > 0 && <RadioGroup options={options} {...choice} />}
      </QueryState>
      <NextPageButton query={query} small variant="ghost" label={t('actions.showMore')} />
    </>
  );
}

function NewDealLink({ business, selection, onClose }) {
  const { t } = useTranslation('productList');
  // The address holds only so many. With more, the sheet waits for the deal to be made.
  const products = idList.safeParse(selection.ids?.join()).data?.join();
  return (
    <Row>
      <Button
        small
        variant="soft"
        icon="add"
        label={t(products ? 'deal.newWithThese' : 'deal.new')}
        to={{ screen: 'DealEditor', params: { businessId: business.id, dealId: 'new', products } }}
        onPress={products && onClose}
      />
    </Row>
  );
}

export function DealSheet(props) {
  const { id: businessId, timezone } = props.business;
  const { t } = useTranslation('productList');
  const [dealId, setDealId] = useState(null);
  const live = usePlannedDeals(businessId, 'live');
  const scheduled = usePlannedDeals(businessId, 'scheduled');
  const deals =
    live.data && scheduled.data && [...live.data, ...scheduled.data].filter(takesProducts);
  const chosen = deals?.find(({ id }) => id === dealId);
  const choice = { timezone, value: dealId, onChange: setDealId };
  return (
    <EditSheet edit={dealId && { kind: 'deal', dealId }} {...props}>
      <DealChoice query={live} label={t('deal.live')} {...choice} />
      <DealChoice query={scheduled} label={t('deal.scheduled')} {...choice} />
      {deals?.length === 0 && <Text color="muted">{t('deal.none')}</Text>}
      {!chosen && <NewDealLink {...props} />}
      {chosen && !chosen.percentOff && <Notice tone="warning" message={t('deal.noPercent')} />}
    </EditSheet>
  );
}
