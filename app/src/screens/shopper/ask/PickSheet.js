import { dotted } from '@lukluk/domain/catalog/wording';
import { BY_NAME, LEFT_OUT } from '@lukluk/domain/comparisons/askPlans';
import { isCloseFit } from '@lukluk/domain/matching/fits';
import { differencesText } from '@lukluk/domain/matching/wording';
import { MAX_QUANTITY } from '@lukluk/domain/quotes/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { Button, Field, RadioGroup, Sheet, Stepper } from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';
import { usePriceOf } from './PlanLine';

const mayBeOtherSize = (match) => match && !isCloseFit(match);

/** It closes on a choice, unless that may be another pack size, which needs a quantity of its own. */
export function PickSheet({
  shop,
  line: { wanted, matches, match, choice, qty },
  onPick,
  onClose,
}) {
  const { t } = useTranslation('comparisons');
  const language = useLanguage();
  const nameOf = useNameOf();
  const priceOf = usePriceOf(shop);
  const [error, setError] = useState(null);
  const options = [
    ...matches.map((option) => ({
      value: option.productId,
      label: nameOf(option),
      hint: dotted(t(`fits.${option.fit}`), differencesText(language, option.differences)),
      detail: priceOf(option),
    })),
    { value: BY_NAME, label: t('ask.by_name.action'), hint: t('ask.by_name.hint') },
    { value: LEFT_OUT, label: t('ask.left_out.action') },
  ];

  function choose(value) {
    onPick({ choice: value });
    if (!mayBeOtherSize(matches.find(({ productId }) => productId === value))) onClose();
  }

  const quantity = (
    <>
      <Field
        label={t('ask.quantity')}
        error={error}
        hint={t('ask.quantityHint', { qty: wanted.qty, item: nameOf(wanted) })}
      >
        <Stepper
          label={t('ask.quantity')}
          value={qty}
          max={MAX_QUANTITY}
          onError={setError}
          onChange={(changed) => onPick({ choice, qty: changed })}
        />
      </Field>
      <Button label={t('actions.done')} disabled={Boolean(error)} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={nameOf(wanted)} footer={mayBeOtherSize(match) && quantity} onClose={onClose}>
      <RadioGroup
        label={t('ask.at', { shop })}
        options={options}
        value={choice}
        onChange={choose}
      />
    </Sheet>
  );
}
