import { stockBadge } from '@lukluk/domain/catalog/wording';
import { useLanguage } from '../../stores/preferences';
import { Badge } from '../kit';

export function StockBadge({ stock, price, ...props }) {
  return <Badge {...stockBadge(useLanguage(), stock, price)} {...props} />;
}
