import { dealTagText } from '@lukluk/domain/catalog/wording';
import { useLanguage } from '../../stores/preferences';
import { Badge } from '../kit';

/** `price` is what `priceAt` gives. With no deal, nothing is drawn. */
export function DealTag({ price, style }) {
  const language = useLanguage();
  if (!price.deal) return null;
  return <Badge tone="deal" icon="pricetag" label={dealTagText(language, price)} style={style} />;
}
