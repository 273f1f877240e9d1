import { suggestedTowns } from '@lukluk/domain/businesses/towns';
import { useTranslation } from 'react-i18next';
import { PhoneField } from '../../../components/accounts/fields';
import { TextField, useFormField } from '../../../components/form';
import { Chip, Row, Stack } from '../../../components/kit';

const SUGGESTIONS_SHOWN = 3;

function TownField() {
  const { t } = useTranslation('businesses');
  const { value, onChange } = useFormField('town');
  const suggestions = suggestedTowns(value).slice(0, SUGGESTIONS_SHOWN);
  return (
    <Stack gap="sm">
      <TextField name="town" label={t('details.town')} autoCapitalize="words" autoCorrect={false} />
      {suggestions.length > 0 && (
        <Row wrap gap="xs">
          {suggestions.map((town) => (
            <Chip key={town} label={town} onPress={() => onChange(town)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

export function DetailFields() {
  const { t } = useTranslation('businesses');
  return (
    <>
      <TextField name="name" label={t('details.name')} autoCapitalize="words" />
      <TownField />
      <TextField name="address" label={t('details.address')} autoComplete="street-address" />
      <PhoneField label={t('details.phone')} hint={null} />
    </>
  );
}
