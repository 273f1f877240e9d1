import { FIGURE_PERIODS } from '@lukluk/domain/figures/endpoints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '../../../components/figures/Figures';
import { Section, Segmented } from '../../../components/kit';
import { useShopFigures } from '../../../services/figures';
import { useRefreshOnFocus } from '../../../services/queries';

export function ShopFigures({ businessId }) {
  const { t } = useTranslation('figures');
  const [days, setDays] = useState(FIGURE_PERIODS[0]);
  const query = useShopFigures(businessId, days);
  useRefreshOnFocus(query);
  const options = FIGURE_PERIODS.map((value) => ({ value, label: t('days', { days: value }) }));
  return (
    <Section
      title={t('title')}
      action={<Segmented label={t('period')} options={options} value={days} onChange={setDays} />}
    >
      <Figures query={query} note={t('shopNote')} />
    </Section>
  );
}
