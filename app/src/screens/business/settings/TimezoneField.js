import { DEFAULT_TIMEZONE } from '@lukluk/domain/time/shopTime';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/form';

const NEARBY_ZONES = {
  [DEFAULT_TIMEZONE]: 'Vanuatu',
  'Pacific/Noumea': 'Nouméa',
  'Pacific/Guadalcanal': 'Honiara',
  'Pacific/Fiji': 'Suva',
  'Pacific/Port_Moresby': 'Port Moresby',
  'Pacific/Auckland': 'Auckland',
  'Australia/Brisbane': 'Brisbane',
  'Australia/Sydney': 'Sydney',
};

/** The API takes any zone, so the `saved` one is offered even if it is far away. */
export function TimezoneField({ saved }) {
  const { t } = useTranslation('businesses');
  const zones = new Set([...Object.keys(NEARBY_ZONES), saved]);
  const options = [...zones].map((zone) => ({ value: zone, label: NEARBY_ZONES[zone] ?? zone }));
  return <SelectField name="timezone" label={t('hours.timezone')} options={options} />;
}
