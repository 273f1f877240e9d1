import { dealTagText } from '@lukluk/domain/catalog/wording';
import { useLanguage } from '../../stores/preferences';
import { Badge } from '../kit';

/** `price` is what `priceAt` gives. With no deal, nothing is drawn. */
export function DealTag({ price, style }) {
  const language = useLanguage();
  if (!price.deal) return null;
  // A multi-buy's saving is longer than a percentage, and needs the icon's room.
  const isSaving = price.multiBuy && price.dealPriceVt === null;
  return (
    <Badge
      tone="deal"
      icon={!isSaving && 'pricetag'}
      label={dealTagText(language, price)}
      style={style}
    />
  );
}
