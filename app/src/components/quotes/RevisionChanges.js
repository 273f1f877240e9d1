import { quotationChanges } from '@lukluk/domain/quotes/revisions';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../catalog/hooks';
import { Notice } from '../kit';
import { useShopTimeText } from './hooks';

/** What a shop corrected in its quotation. For a first quotation it draws nothing. */
export function RevisionChanges({ request: { shop, lines, quotation, previousQuotation } }) {
  const { t } = useTranslation('quotes');
  const nameOf = useNameOf();
  const timeText = useShopTimeText(shop);
  if (!previousQuotation) return null;

  function describe({ field, before, after, lineId }) {
    const item = lineId && nameOf(lines.find(({ id }) => id === lineId));
    if (field === 'available') return t(after ? 'changes.restored' : 'changes.withdrawn', { item });
    const shown = (value) => (field === 'validUntil' ? timeText(value, 'day') : value);
    return t(`changes.${field}`, { item, before: shown(before), after: shown(after) });
  }

  const changes = quotationChanges(previousQuotation, quotation);
  return (
    <Notice
      tone="warning"
      icon="create-outline"
      title={t('changes.title', { shop: shop.name })}
      message={changes.map((change) => `• ${describe(change)}`).join('\n') || t('changes.none')}
    />
  );
}
