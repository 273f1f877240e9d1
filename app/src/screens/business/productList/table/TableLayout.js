import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Button,
  Card,
  Content,
  hasContent,
  makeStyles,
  QueryPlaceholder,
  RefreshFailure,
  Row,
  Screen,
  useLayout,
} from '../../../../components/kit';
import { actionsFor } from '../bulk/actions';
import { CatalogLinks, toProductEditor } from '../CatalogLinks';
import { SelectionSummary } from '../SelectionSummary';
import { ProductTable } from './ProductTable';

const TITLE_WIDTH = 240;

function SelectionBar({ business, rows, selection, filters, onAction }) {
  const { t } = useTranslation('productList');
  const styles = useStyles();
  const kinds = selection.count > 0 ? actionsFor(business.role, selection, rows) : [];
  return (
    <Row justify="space-between" style={[styles.bar, kinds.length > 0 && styles.activeBar]}>
      <SelectionSummary selection={selection} filters={filters} />
      <Row grow wrap gap="none" justify="flex-end">
        {kinds.length === 0 && (
          <CatalogLinks
            business={business}
            screens={['Categories', 'SuggestedGroups']}
            variant="ghost"
          />
        )}
        {kinds.map((kind) => (
          <Button
            key={kind}
            small
            needsNetwork
            variant="ghost"
            label={t(`edits.${kind}`)}
            onPress={() => onAction(kind)}
            style={styles.action}
          />
        ))}
      </Row>
    </Row>
  );
}

/** The products in a wide window. The filters, the actions and the table's head stay in view. */
export function TableLayout({ heading, filterBar, empty, ...list }) {
  const { business, products, rows } = list;
  const { t } = useTranslation('inventory');
  const styles = useStyles();
  const { contentWidth } = useLayout('wide');
  const isLoaded = hasContent(products);

  const actions = (
    <Row wrap justify="flex-end" style={{ maxWidth: contentWidth - TITLE_WIDTH }}>
      <CatalogLinks
        business={business}
        screens={['RecentChanges', 'AddPhotos', 'Import']}
        variant="secondary"
      />
      <Button icon="add" label={t('products.add')} to={toProductEditor(business.id, 'new')} />
    </Row>
  );
  return (
    <Screen {...heading} width="wide" scroll={false} actions={actions}>
      <Content style={styles.content}>
        {filterBar}
        <RefreshFailure query={products} />
        {isLoaded && rows.length > 0 ? (
          <Card flush style={styles.card}>
            <SelectionBar {...list} />
            <ProductTable {...list} />
          </Card>
        ) : (
          <ScrollView>{isLoaded ? empty : <QueryPlaceholder query={products} />}</ScrollView>
        )}
      </Content>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  content: { flex: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.lg },
  card: { flexShrink: 1 },
  bar: {
    minHeight: 46,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  activeBar: { backgroundColor: colors.brandSoft },
  action: { paddingHorizontal: 10, outlineOffset: -4 },
}));
