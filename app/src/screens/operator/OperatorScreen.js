import { notFound } from '@lukluk/domain/api/problem';
import * as endpoints from '@lukluk/domain/operator/endpoints';
import { useTranslation } from 'react-i18next';
import { Chip, ErrorState, QueryState, Row, Screen } from '../../components/kit';
import { useWorkload } from '../../services/operator';
import { ActCard, ReportCard, ShopCard, UserCard } from './cards';
import { OperatorList } from './OperatorList';

const LISTS = {
  reports: { endpoint: endpoints.listReports, card: ReportCard, icon: 'flag-outline' },
  shops: {
    endpoint: endpoints.findShops,
    card: ShopCard,
    icon: 'storefront-outline',
    states: endpoints.SHOP_STATES,
  },
  users: { endpoint: endpoints.findUsers, card: UserCard, icon: 'people-outline' },
  log: { endpoint: endpoints.listActs, card: ActCard, icon: 'time-outline' },
};
const NAMES = Object.keys(LISTS);

export function OperatorScreen({ navigation, route }) {
  const { t } = useTranslation('operator');
  const workload = useWorkload();
  const waiting = workload.data?.waiting;
  if (!waiting) {
    return (
      <Screen>
        <QueryState query={workload}>{() => <ErrorState error={notFound()} />}</QueryState>
      </Screen>
    );
  }

  const shown = NAMES.find((name) => name === route.params?.list) ?? NAMES[0];
  const counts = { reports: waiting.reports, shops: waiting.names };
  const tabs = (
    <Row wrap>
      {NAMES.map((list) => (
        <Chip
          key={list}
          label={t(`lists.${list}.title`) + (counts[list] ? ` (${counts[list]})` : '')}
          selected={list === shown}
          onPress={() => navigation.setParams({ list })}
        />
      ))}
    </Row>
  );
  return (
    <Screen title={t('title')} scroll={false}>
      <OperatorList key={shown} name={shown} header={tabs} {...LISTS[shown]} />
    </Screen>
  );
}
