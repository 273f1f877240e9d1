import { useTranslation } from 'react-i18next';
import { useTitleOf } from '../../../components/deals/hooks';
import { Icon, Notice, Row, Stack, Text } from '../../../components/kit';

const COUNTED = {
  notLowered: 'notLoweredProducts',
  soldOut: 'soldOutProducts',
  hidden: 'hiddenProducts',
};

function Line({ icon, color, text }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={17} color={color} />
      <Text variant="small" color={color} grow>
        {text}
      </Text>
    </Row>
  );
}

/**
 * What would keep a deal from doing what its manager expects, above any button that acts on it. With
 * nothing, it draws nothing.
 */
export function DealWarnings({ warnings, children }) {
  const { notShown, overlaps } = warnings;
  const { t } = useTranslation('planner', { keyPrefix: 'warnings' });
  const titleOf = useTitleOf();
  const faults = Object.entries(COUNTED)
    .filter(([, field]) => warnings[field] > 0)
    .map(([name, field]) => t(name, { count: warnings[field] }));
  const shared = overlaps.map((other) =>
    t('overlap', { count: other.sharedProducts, title: titleOf(other) }),
  );
  if (!notShown && faults.length + shared.length === 0) return null;
  return (
    <Stack role="status" gap="xs">
      {notShown && <Notice tone="warning" message={t('notShown')} />}
      {shared.length > 0 && (
        <Line
          icon="copy-outline"
          color="muted"
          text={[...new Set(shared), t('lowestWins')].join('. ')}
        />
      )}
      {faults.map((text) => (
        <Line key={text} icon="alert-circle" color="warning" text={text} />
      ))}
      {children && <Row>{children}</Row>}
    </Stack>
  );
}
