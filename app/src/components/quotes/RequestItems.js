import { answeredLines } from '@lukluk/domain/quotes/lines';
import { cannotSupply } from '@lukluk/domain/quotes/states';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, makeStyles, Section, Stack, Text } from '../kit';
import { useVatModeText } from './hooks';
import { RequestLine } from './RequestLine';
import { Totals } from './Totals';

function Reckoning({ request }) {
  const { t } = useTranslation('quotes');
  const { quotation, lines, shop } = request;
  if (quotation && cannotSupply(quotation)) return <Text color="muted">{t('items.noTotal')}</Text>;
  const unpricedCount = quotation ? 0 : lines.filter(({ productId }) => !productId).length;
  return (
    <>
      <Totals document={quotation ?? request} vatSetup={shop} />
      {unpricedCount > 0 && (
        <Text variant="small" color="muted">
          {t('items.unpriced', { count: unpricedCount })}
        </Text>
      )}
      {quotation && quotation.totalVt !== request.requestedTotalVt && (
        <Text variant="small" color="muted" align="right">
          {t('items.requestedTotal', { total: request.requestedTotalVt })}
        </Text>
      )}
    </>
  );
}

/** The requested lines against the quoted ones, and what they come to. */
export function RequestItems({ request, showsSku }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  return (
    <Section title={t('items.title')} hint={useVatModeText(request.shop)}>
      <Card flush>
        <View role="list" aria-label={t('items.title')}>
          {answeredLines(request).map((line) => (
            <RequestLine key={line.id} line={line} showsSku={showsSku} />
          ))}
        </View>
        <Stack gap="sm" style={styles.reckoning}>
          <Reckoning request={request} />
        </Stack>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({ reckoning: { padding: space.lg } }));
