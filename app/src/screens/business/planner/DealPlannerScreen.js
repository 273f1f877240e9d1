import { useTranslation } from 'react-i18next';
import { columnsIn } from '../../../components/catalog/measures';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  NextPageButton,
  OfflineReason,
  QueryState,
  Row,
  Screen,
  Section,
  useLayout,
} from '../../../components/kit';
import { useBusiness } from '../../../services/businesses';
import { DealPapersSheet } from './DealPapers';
import { PlannedDeal } from './PlannedDeal';
import { Timeline } from './Timeline';
import { usePlan } from './usePlan';

const DEAL_CARD = { minWidth: 420 };

function PhaseSection({ phase, deals, query, ...calendar }) {
  const { t } = useTranslation('planner');
  const { width } = columnsIn(useLayout().contentWidth, DEAL_CARD);
  return (
    <Section title={t(`phases.${phase}`)}>
      <Row wrap gap="md" align="stretch">
        {deals.map((deal) => (
          <PlannedDeal key={deal.id} deal={deal} width={Math.floor(width)} {...calendar} />
        ))}
      </Row>
      <NextPageButton query={query} variant="secondary" label={t('actions.showMore')} />
    </Section>
  );
}

function Plan({ business, plan: { sections, now } }) {
  const { t } = useTranslation('planner');
  const calendar = { timezone: business.timezone, now };
  return (
    <>
      <Timeline businessId={business.id} {...calendar} />
      <ListGroup>
        <ListRow
          icon="eye-outline"
          title={t('preview.open')}
          to={{ screen: 'CatalogPreview', params: { businessId: business.id } }}
        />
      </ListGroup>
      <OfflineReason />
      {sections.map((section) => (
        <PhaseSection key={section.phase} {...section} {...calendar} />
      ))}
    </>
  );
}

export function DealPlannerScreen({ route }) {
  const { t } = useTranslation('planner');
  const { businessId } = route.params;
  const business = useBusiness(businessId).data;
  const plan = usePlan(businessId);
  const newDeal = { screen: 'DealEditor', params: { businessId, dealId: 'new' } };

  const noDeals = (
    <EmptyState
      icon="pricetags-outline"
      tone="dealSoft"
      title={t('empty')}
      message={t('emptyHint')}
    >
      <Button label={t('planFirst')} to={newDeal} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('tabs.DealPlanner')}
      actions={<Button small icon="add" label={t('newDealBriefly')} to={newDeal} />}
      width="wide"
      onRefresh={plan.query.refetch}
    >
      <QueryState query={plan.query}>
        {() => (plan.deals.length > 0 ? <Plan business={business} plan={plan} /> : noDeals)}
      </QueryState>
      <DealPapersSheet />
    </Screen>
  );
}
