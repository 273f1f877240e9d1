import { dotted } from '@lukluk/domain/catalog/wording';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { headlineTotal, offeredExtras } from '@lukluk/domain/quotes/lines';
import { availableLineIds, currentDocument, partOf } from '@lukluk/domain/quotes/orders';
import { isRefused } from '@lukluk/domain/quotes/states';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Footnote, makeStyles, Section, Stack, Text, useGradually } from '../kit';
import { useVatModeText } from './hooks';
import { RequestLine } from './RequestLine';
import { RequestedTotals, Totals } from './Totals';

const askedAndOffered = (request) => [
  ...request.lines.map((asked, index) => ({
    id: asked.id,
    asked,
    offered: request.quotation?.lines[index],
  })),
  ...offeredExtras(request).map((offered) => ({ id: offered.id, offered })),
];

const withoutWait = (line) => ({ ...line, offered: { ...line.offered, readyInDays: 0 } });

function Reckoning({ request, document, isWhole }) {
  const { t } = useTranslation('quotes');
  const { quotation, shop, requestedTotalVt } = request;
  if (isRefused(request)) return <Text color="muted">{t('items.noTotal')}</Text>;
  if (!quotation) return <RequestedTotals document={document} vatSetup={shop} />;
  const { unpricedCount } = documentTotals(request, shop);
  const isComparable = isWhole && unpricedCount === 0;
  return (
    <>
      <Totals document={document} vatSetup={shop} />
      {isComparable && quotation.totalVt !== requestedTotalVt && (
        <Footnote align="right">{t('items.requestedTotal', { total: requestedTotalVt })}</Footnote>
      )}
    </>
  );
}

function Lines({ title, hint, lines, takenIds, onToggle, showsSku, children }) {
  const styles = useStyles();
  const drawn = useGradually(lines);
  const taken = takenIds && new Set(takenIds);
  return (
    <Section title={title} hint={hint}>
      <Card flush>
        <View role="list" aria-label={title} style={!children && styles.overEdge}>
          {drawn.map(({ id, asked, offered }) => (
            <RequestLine
              key={id}
              asked={asked}
              offered={offered}
              showsSku={showsSku}
              isLeftOut={taken && !taken.has(id)}
              onToggle={offered?.available ? onToggle : undefined}
            />
          ))}
        </View>
        {children}
      </Card>
    </Section>
  );
}

/**
 * What was asked against what is offered, and what that comes to. Once there is an order, its lines
 * stand apart from the rest. `choice`, as `{ lineIds, toggle }`, lets the shopper untick lines.
 */
export function RequestItems({ request, choice, showsSku }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const { quotation, order, shop } = request;
  const vatMode = useVatModeText(shop);
  const takenIds = (order ?? choice)?.lineIds;
  const quoted = askedAndOffered(request);
  const lines = (request.readyAt ?? request.handedOverAt) ? quoted.map(withoutWait) : quoted;
  const isShown = ({ id }) => !order || order.lineIds.includes(id);
  const notOrdered = lines.filter((line) => !isShown(line));
  const hints = [choice && t('items.untick'), headlineTotal(request) !== null && vatMode];
  return (
    <>
      <Lines
        title={t(order ? 'items.order' : 'items.title')}
        hint={dotted(...hints)}
        lines={lines.filter(isShown)}
        takenIds={takenIds}
        onToggle={choice?.toggle}
        showsSku={showsSku}
      >
        <Stack gap="sm" style={styles.reckoning}>
          <Reckoning
            request={request}
            document={choice ? partOf(quotation, takenIds) : currentDocument(request)}
            isWhole={!takenIds || takenIds.length === availableLineIds(quotation).length}
          />
        </Stack>
      </Lines>
      {notOrdered.length > 0 && (
        <Lines title={t('items.notOrdered')} lines={notOrdered} takenIds={takenIds} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  reckoning: { padding: space.lg },
  // The last line's rule would double the card's.
  overEdge: { marginBottom: -1 },
}));
