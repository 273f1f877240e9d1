import { supplierOf } from '@lukluk/domain/comparisons/purchases';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Content,
  Footnote,
  makeStyles,
  OfflineReason,
  RefreshFailure,
  Row,
  Text,
  useRefresh,
} from '../../../../components/kit';
import { Choice } from '../Choice';
import { useShownComparison } from '../ComparisonContext';
import { useMix } from '../mix/MixContext';
import { MixHeadline, MixNotes, UndoMoves } from '../mix/mixParts';
import { WaySwitch } from '../mix/WaySwitch';
import { useBatches, useShownRows } from '../rowParts';
import { SameItemPrompt } from '../SameItemPrompt';
import { Caveats, NeededBy, Sentences } from '../Verdict';
import { WideRow } from './grid';
import { ShopsRow, SpokenShopsRow } from './headerRows';
import { ItemRow } from './ItemRow';
import { MixSummary, OfferSummary } from './SummaryRows';

const ROWS_AT_FIRST = 30;

/** The comparison as a table, under a header that stays in view. */
export function MatrixLayout({ query }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { choice, view } = useShownComparison();
  const { isMixing, purchase, move } = useMix();
  const { rows, search, filter, isLong, emptyText } = useShownRows();
  const { shown, more } = useBatches(rows, ROWS_AT_FIRST);
  const { pullControl } = useRefresh(query.refetch);
  const sellerIds = isMixing ? purchase.parts.map(({ requestId }) => requestId) : undefined;
  // Every cell changes with the way to buy, so the rows follow once the switch has answered.
  const areMovable = useDeferredValue(isMixing) && purchase;
  const movable = (row) =>
    areMovable && {
      supplierId: !row.dropped && supplierOf(row, purchase.lineIds)?.requestId,
      onMove: move,
    };

  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      refreshControl={pullControl}
    >
      <Content style={styles.above}>
        <RefreshFailure query={query} />
        {choice && <Choice />}
        <SameItemPrompt />
        <Row wrap gap="md">
          <WaySwitch />
          <NeededBy />
          {isMixing && <UndoMoves />}
          {search && <View style={styles.search}>{search}</View>}
        </Row>
        {isMixing ? <MixHeadline /> : <Sentences parts={view.verdict} />}
        <Caveats />
      </Content>
      <View>
        <Content style={styles.header}>
          <ShopsRow filter={filter} showsTotals={isLong} tintedIds={sellerIds} />
        </Content>
      </View>
      <Content style={styles.body}>
        <View role="table" aria-label={t('rows.title')}>
          <SpokenShopsRow />
          {shown.map((row) => (
            <ItemRow key={row.id} row={row} {...movable(row)} />
          ))}
          {more && <WideRow>{more}</WideRow>}
          {rows.length === 0 && (
            <WideRow>
              <Text color="muted">{emptyText}</Text>
            </WideRow>
          )}
          {isMixing ? <MixSummary tintedIds={sellerIds} /> : <OfferSummary />}
        </View>
        {isMixing ? <MixNotes /> : <Footnote>{view.amountsNote}</Footnote>}
        {!isMixing && <OfflineReason />}
      </Content>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  above: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  search: { width: 280, marginLeft: 'auto' },
  header: { backgroundColor: colors.ground },
  body: { gap: space.md, paddingBottom: space.xl },
}));
