import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTowns } from '../../services/catalog';
import { SelectChip } from '../kit';

export function TownChip({ town, onChange, style }) {
  const { t } = useTranslation('storefront');
  const towns = useTowns().data ?? [];
  return (
    <SelectChip
      label={t('home.town')}
      icon="location-outline"
      options={[
        { value: undefined, label: t('home.allTowns') },
        ...towns.map(({ name }) => ({ value: name, label: name })),
      ]}
      value={town}
      selected={Boolean(town)}
      onChange={onChange}
      style={[styles.chip, style]}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
