import { can } from '@lukluk/domain/businesses/roles';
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
import { toEditor } from './DealActions';
import { DealPapersSheet } from './DealPapers';
import { PlannedDeal } from './PlannedDeal';
import { Timeline } from './Timeline';
import { usePlan } from './usePlan';

const DEAL_CARD = { minWidth: 420 };

function PhaseSection({ phase, deals, query, ...forEachDeal }) {
  const { t } = useTranslation('planner');
  const { width } = columnsIn(useLayout().contentWidth, DEAL_CARD);
  return (
    <Section title={t(`phases.${phase}`)}>
      <Row wrap gap="md" align="stretch">
        {deals.map((deal) => (
          <PlannedDeal key={deal.id} deal={deal} width={Math.floor(width)} {...forEachDeal} />
        ))}
      </Row>
      <NextPageButton query={query} variant="secondary" label={t('actions.showMore')} />
    </Section>
  );
}

function Plan({ business, canManage, plan: { sections, now } }) {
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
        <PhaseSection key={section.phase} canManage={canManage} {...section} {...calendar} />
      ))}
    </>
  );
}

export function DealPlannerScreen({ route }) {
  const { t } = useTranslation('planner');
  const { businessId } = route.params;
  const business = useBusiness(businessId).data;
  const canManage = can(business.role, 'manageDeals');
  const plan = usePlan(businessId);
  const newDeal = toEditor({ businessId });

  const noDeals = (
    <EmptyState
      icon="pricetags-outline"
      tone="dealSoft"
      title={t('empty')}
      message={canManage ? t('emptyHint') : undefined}
    >
      {canManage && <Button label={t('planFirst')} to={newDeal} />}
    </EmptyState>
  );

  return (
    <Screen
      title={t('tabs.DealPlanner')}
      actions={canManage && <Button small icon="add" label={t('newDealBriefly')} to={newDeal} />}
      width="wide"
      onRefresh={plan.query.refetch}
    >
      <QueryState query={plan.query}>
        {() =>
          plan.deals.length > 0 ? (
            <Plan business={business} canManage={canManage} plan={plan} />
          ) : (
            noDeals
          )
        }
      </QueryState>
      <DealPapersSheet canManage={canManage} />
    </Screen>
  );
}
