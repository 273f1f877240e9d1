import { MAX_MESSAGE_LENGTH } from '@lukluk/domain/quotes/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Input, Row } from '../kit';
import { BuyerFields } from './BuyerFields';

/** Fields that take no room until they are wanted, or hold something. */
function useWanted(hasValue) {
  const [isWanted, setWanted] = useState(false);
  const want = () => setWanted(true);
  return {
    isShown: isWanted || Boolean(hasValue),
    want,
    field: { autoFocus: isWanted, onFocus: want },
  };
}

/** What most requests go without: a note, and the buyer's organisation and order number. */
export function OptionalDetails({ details, noteLabel, disabled, onChange }) {
  const { t } = useTranslation('quotes');
  const note = useWanted(details.note);
  const buyer = useWanted(details.organisation || details.orderNumber);
  const button = { small: true, variant: 'secondary', disabled };
  return (
    <>
      {note.isShown && (
        <Input
          multiline
          label={noteLabel ?? t('cart.note')}
          placeholder={t('cart.notePlaceholder')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={details.note}
          disabled={disabled}
          onChangeText={(text) => onChange({ note: text })}
          {...note.field}
        />
      )}
      {buyer.isShown && (
        <BuyerFields buyer={details} disabled={disabled} onChange={onChange} {...buyer.field} />
      )}
      {!(note.isShown && buyer.isShown) && (
        <Row wrap>
          {!note.isShown && (
            <Button
              {...button}
              icon="chatbubble-outline"
              label={t('cart.addNote')}
              onPress={note.want}
            />
          )}
          {!buyer.isShown && (
            <Button
              {...button}
              icon="business-outline"
              label={t('buyer.add')}
              onPress={buyer.want}
            />
          )}
        </Row>
      )}
    </>
  );
}
