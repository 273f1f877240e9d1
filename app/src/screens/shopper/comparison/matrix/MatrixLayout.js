import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Content,
  makeStyles,
  OfflineReason,
  RefreshFailure,
  Text,
  useRefresh,
} from '../../../../components/kit';
import { Choice } from '../Choice';
import { useShownComparison } from '../ComparisonContext';
import { useShownRows } from '../rowParts';
import { SameItemPrompt } from '../SameItemPrompt';
import { Caveats, Verdict } from '../Verdict';
import { ShopsRow, SpokenShopsRow } from './headerRows';
import { ItemRow } from './ItemRow';
import { SummaryRows } from './SummaryRows';

/** The comparison as a table, under a header that stays in view. */
export function MatrixLayout({ query }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { chosenRequestId } = useShownComparison();
  const { rows, filter, isLong } = useShownRows();
  const { pullControl } = useRefresh(query.refetch);
  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      refreshControl={pullControl}
    >
      <Content style={styles.above}>
        <RefreshFailure query={query} />
        {chosenRequestId && <Choice />}
        <SameItemPrompt />
        <Verdict />
        <Caveats />
      </Content>
      <View>
        <Content style={styles.header}>
          <ShopsRow filter={filter} showsTotals={isLong} />
        </Content>
      </View>
      <Content style={styles.body}>
        <View role="table" aria-label={t('rows.title')}>
          <SpokenShopsRow />
          {rows.map((row) => (
            <ItemRow key={row.id} row={row} />
          ))}
          <SummaryRows />
        </View>
        {rows.length === 0 && <Text color="muted">{t('rows.noDifferences')}</Text>}
        <OfflineReason />
      </Content>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  above: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  header: { backgroundColor: colors.ground },
  body: { gap: space.md, paddingBottom: space.xl },
}));
