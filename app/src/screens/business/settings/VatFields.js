import { vatSetup } from '@lukluk/domain/businesses/schemas';
import { withVat } from '@lukluk/domain/money/vat';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { RadioField, SwitchField, TextField } from '../../../components/form';
import { confirm } from '../../../components/kit';

// Large enough to show the smallest change of rate, a hundredth of a percent.
const EXAMPLE_VT = 10_000;

/** Resolves to whether the owner accepts what a new VAT set-up does to every price. */
export async function confirmVatChange(t, current, changed) {
  const [before, after] = [current, changed].map((setup) => withVat(EXAMPLE_VT, setup));
  if (before === after) return true;
  return confirm({
    title: t('vat.changeTitle'),
    message: t('vat.changeMessage', { entered: EXAMPLE_VT, before, after }),
    confirmLabel: t('vat.changeConfirm'),
  });
}

export function VatFields() {
  const { t } = useTranslation('businesses');
  const { values } = useFormikContext();

  function mode(pricesIncludeVat, label) {
    const { data: setup } = vatSetup.safeParse({ ...values, pricesIncludeVat });
    const hint =
      setup && t('vat.example', { entered: EXAMPLE_VT, payable: withVat(EXAMPLE_VT, setup) });
    return { value: pricesIncludeVat, label, hint };
  }

  return (
    <>
      <SwitchField
        name="vatRegistered"
        label={t('vat.registered')}
        hint={!values.vatRegistered && t('vat.notRegisteredHint')}
      />
      {values.vatRegistered && (
        <>
          <TextField name="vatRate" label={t('vat.rate')} inputMode="decimal" suffix="%" />
          <RadioField
            name="pricesIncludeVat"
            label={t('vat.mode')}
            options={[mode(true, t('vat.included')), mode(false, t('vat.excluded'))]}
          />
        </>
      )}
    </>
  );
}

/** A rate that is out of sight must not keep the form from being saved. */
export const withoutHiddenRate = ({ vatRate, ...values }) =>
  values.vatRegistered ? { ...values, vatRate } : values;
