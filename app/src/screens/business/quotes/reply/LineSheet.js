import { detailNamesFor, LINE_DETAILS } from '@lukluk/domain/quotes/lineDetails';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEcho } from '../../../../components/form';
import {
  Button,
  Checkbox,
  Chip,
  Input,
  Row,
  Sheet,
  Stack,
  useLayout,
} from '../../../../components/kit';
import { ItemSearch } from './ItemSearch';
import { isInstead } from './lineValues';
import { useLine } from './useLine';

const USUAL_DAYS = { readyInDays: ['', '7', '14'] };

function Detail({ name, value = '', line, onDone }) {
  const { t } = useTranslation('desk');
  const { isWide } = useLayout();
  const { isNumber, maxLength } = LINE_DETAILS[name];
  const placeholder = t(`quotes:lineDetails.${name}.placeholder`);
  const change = line.set(name);
  const typing = useEcho({ value, onChangeText: change });
  return (
    <Stack gap="sm">
      <Input
        {...{ placeholder, maxLength }}
        {...typing}
        label={line.titleOf(name)}
        inputMode={isNumber ? 'numeric' : 'text'}
        autoFocus={isWide && name === 'note'}
        error={line.errors[name]}
        onSubmitEditing={onDone}
      />
      {name in USUAL_DAYS && (
        <Row wrap gap="xs">
          {USUAL_DAYS[name].map((days) => (
            <Chip
              key={days}
              label={days ? t('wait.days', { count: Number(days) }) : placeholder}
              selected={value === days}
              onPress={() => change(days)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

function LineOptions({ row, line, onSearch, onClose }) {
  const { t } = useTranslation('desk');
  const { index, values, requested, product, actions } = row;
  const andClose = (act) => () => {
    onClose();
    act();
  };
  return (
    <>
      {detailNamesFor(values).map((name) => (
        <Detail key={name} name={name} value={values[name]} line={line} onDone={onClose} />
      ))}
      {requested?.productId === null && values.item?.productId && (
        <Checkbox
          label={t('line.isInstead')}
          value={isInstead(values)}
          onChange={(isOn) =>
            actions.edit(index, { covers: isOn ? '' : undefined, qty: values.qty }, product)
          }
        />
      )}
      <Stack gap="sm">
        {requested && (
          <Button
            variant="secondary"
            icon="swap-horizontal"
            label={t('line.offerOther')}
            onPress={onSearch}
          />
        )}
        {requested && values.item && (
          <Button
            variant="secondary"
            label={t('line.backToAsked')}
            onPress={andClose(() => actions.offer(index, requested))}
          />
        )}
        {!requested && (
          <Button
            variant="danger"
            label={t('line.remove')}
            onPress={andClose(() => actions.remove(index))}
          />
        )}
      </Stack>
    </>
  );
}

/** What few lines need: another item, a wait or a note. `onClose` hears if an item was chosen. */
export function LineSheet({ businessId, row, startsAtSearch = false, onClose }) {
  const { t } = useTranslation('desk');
  const line = useLine(row);
  const [isSearching, setSearching] = useState(startsAtSearch);
  const { isWide } = useLayout();
  const close = () => onClose({ hasChosen: false });

  function choose(offer) {
    row.actions.offer(row.index, offer);
    onClose({ hasChosen: true });
  }

  return (
    <Sheet
      title={isSearching ? t('search.titleFor', { item: line.name }) : line.name}
      footer={!isSearching && <Button label={t('common:actions.done')} onPress={close} />}
      onClose={close}
    >
      {isSearching ? (
        <ItemSearch
          businessId={businessId}
          like={row.requested}
          label={t('search.label')}
          autoFocus={isWide}
          onChoose={choose}
        />
      ) : (
        <LineOptions row={row} line={line} onSearch={() => setSearching(true)} onClose={close} />
      )}
    </Sheet>
  );
}
