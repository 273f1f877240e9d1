import { columnsIn, PRODUCT_ROW } from '../../../components/catalog/measures';
import { ShopCard } from '../../../components/catalog/ShopCard';
import { makeStyles, Row, useLayout } from '../../../components/kit';
import { useShops } from '../../../services/catalog';

// Fewer letters are in most names.
const SHORTEST_NAME_SEARCH = 4;

function Shops({ q }) {
  const styles = useStyles();
  const { count, width } = columnsIn(useLayout().contentWidth, PRODUCT_ROW);
  const shops = useShops({ q }).data ?? [];
  if (shops.length === 0) return null;
  return (
    <Row gap="md" align="stretch" style={styles.shops}>
      {shops.slice(0, count).map((shop) => (
        <ShopCard key={shop.id} shop={shop} style={{ width }} />
      ))}
    </Row>
  );
}

/** One row of the shops whose own name was typed, or mistyped. */
export function MatchingShops({ q }) {
  return q.length >= SHORTEST_NAME_SEARCH ? <Shops q={q} /> : null;
}

const useStyles = makeStyles(({ space }) => ({
  shops: { paddingTop: space.xs, paddingBottom: space.sm },
}));
