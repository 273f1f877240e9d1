import { useTranslation } from 'react-i18next';
import { Notice } from '../kit';
import { useTitleOf } from './hooks';

/** What would keep a deal from doing what its manager expects. With nothing, it draws nothing. */
export function DealWarnings({ warnings }) {
  const { notShown, hiddenProducts, soldOutProducts, notLoweredProducts, overlaps } = warnings;
  const { t } = useTranslation('planner');
  const titleOf = useTitleOf();
  const lines = [
    notShown && t('warnings.notShown'),
    notLoweredProducts > 0 && t('warnings.notLowered', { count: notLoweredProducts }),
    soldOutProducts > 0 && t('warnings.soldOut', { count: soldOutProducts }),
    hiddenProducts > 0 && t('warnings.hidden', { count: hiddenProducts }),
    ...overlaps.map((other) =>
      t('warnings.overlap', { count: other.sharedProducts, title: titleOf(other) }),
    ),
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={lines.join('\n')}
      message={overlaps.length > 0 && t('warnings.lowestWins')}
    />
  );
}
