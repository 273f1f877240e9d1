import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../catalog/hooks';
import { Card, Footnote, Icon, makeStyles, QueryState, Row, Skeleton, Stack, Text } from '../kit';
import { VisitsChart } from './VisitsChart';

// In letters. A longer one would not fit half of a small phone.
const LONGEST_LARGE_VALUE = 10;

function Total({ name, icon, value }) {
  const { t } = useTranslation('figures');
  const styles = useStyles();
  return (
    <Card role="group" aria-label={t(name)} gap="xxs" style={styles.total}>
      <Row gap="xs">
        <Icon name={icon} size={15} color="brandText" />
        <Footnote grow>{t(name)}</Footnote>
      </Row>
      <Text variant={value.length > LONGEST_LARGE_VALUE ? 'strong' : 'price'}>{value}</Text>
    </Card>
  );
}

/** `rows` are `{ key, label, count }`. */
function Ranking({ name, rows }) {
  const { t } = useTranslation('figures');
  const styles = useStyles();
  return (
    <Card role="group" aria-label={t(`${name}.title`)} gap="sm" style={styles.half}>
      <Text variant="strong">{t(`${name}.title`)}</Text>
      {rows.map(({ key, label, count }) => (
        <Row key={key} gap="md" align="flex-start">
          <Text numberOfLines={2} grow>
            {label}
          </Text>
          <Text variant="strong">{formatNumber(count)}</Text>
        </Row>
      ))}
      {rows.length === 0 && <Footnote>{t(`${name}.none`)}</Footnote>}
    </Card>
  );
}

/** What worked, from the query of a shop's figures or a deal's. */
export function Figures({ query, note }) {
  const styles = useStyles();
  const nameOf = useNameOf();
  return (
    <QueryState query={query} skeleton={<Skeleton height={280} radius="lg" />}>
      {({ visits, calls, requests, acceptedVt, days, products, missedSearches }) => (
        <Stack>
          <Row wrap gap="md" align="stretch">
            <Row gap="md" align="stretch" style={styles.half}>
              <Total name="visits" icon="eye-outline" value={formatNumber(visits)} />
              <Total name="calls" icon="call-outline" value={formatNumber(calls)} />
            </Row>
            <Row gap="md" align="stretch" style={styles.half}>
              <Total name="requests" icon="receipt-outline" value={formatNumber(requests)} />
              <Total name="accepted" icon="cash-outline" value={formatVatu(acceptedVt)} />
            </Row>
          </Row>
          {days.length > 1 && days.some((day) => day.visits > 0) && (
            <Card>
              <VisitsChart days={days} />
            </Card>
          )}
          <Row wrap gap="md" align="stretch">
            <Ranking
              name="viewed"
              rows={products.map((it) => ({ key: it.id, label: nameOf(it), count: it.views }))}
            />
            <Ranking
              name="missed"
              rows={missedSearches.map(({ text, count }) => ({ key: text, label: text, count }))}
            />
          </Row>
          <Footnote>{note}</Footnote>
        </Stack>
      )}
    </QueryState>
  );
}

const useStyles = makeStyles(({ space }) => ({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  total: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    paddingVertical: space.md,
    paddingRight: space.xs,
  },
}));
