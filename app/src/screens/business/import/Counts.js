import { formatNumber } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, makeStyles, Row, Text } from '../../../components/kit';

const COLORS = { created: 'success', updated: 'brandText', unchanged: 'ink', refused: 'danger' };

export function Counts({ report }) {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  return (
    <Row wrap align="stretch">
      {Object.entries(COLORS).map(([outcome, color]) => (
        <Card key={outcome} accessible gap="none" style={styles.count}>
          <Text variant="title" level={0} color={report[outcome] > 0 ? color : 'muted'}>
            {formatNumber(report[outcome])}
          </Text>
          <Footnote>{t(`counts.${outcome}`)}</Footnote>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  count: { flexGrow: 1, flexBasis: 132, paddingVertical: space.md },
}));
