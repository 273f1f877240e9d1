import { translationSettingsInput } from '@lukluk/domain/translation/shapes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton, TextField, useForm } from '../../../components/form';
import { ListGroup, ListRow, Sheet } from '../../../components/kit';
import { useSaveTranslationSettings } from '../../../services/translation';

const BRANDS_SHOWN = 5;

function BrandsSheet({ businessId, brands, onClose }) {
  const { t } = useTranslation('translation');
  const save = useSaveTranslationSettings(businessId);
  const form = useForm({
    schema: translationSettingsInput,
    initialValues: { brands: brands.join('\n') },
    toInput: (values) => ({ brands: values.brands.split(/[\n\t,;]/) }),
    draftKey: `brands/${businessId}`,
    namespace: 'translation',
    async onSubmit(input) {
      await save.mutateAsync(input);
      onClose();
    },
  });
  return (
    <Sheet title={t('brands.title')} onClose={onClose} footer={<SubmitButton form={form} />}>
      <Form form={form}>
        <TextField
          multiline
          name="brands"
          label={t('brands.label')}
          hint={t('brands.hint')}
          autoCorrect={false}
        />
      </Form>
    </Sheet>
  );
}

export function Brands({ businessId, brands }) {
  const { t } = useTranslation('translation');
  const [isOpen, setOpen] = useState(false);
  const shown =
    brands.slice(0, BRANDS_SHOWN).join(', ') + (brands.length > BRANDS_SHOWN ? '…' : '');
  return (
    <>
      <ListGroup>
        <ListRow
          icon="lock-closed-outline"
          title={t('brands.title')}
          subtitle={shown || t('brands.none')}
          onPress={() => setOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <BrandsSheet businessId={businessId} brands={brands} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
