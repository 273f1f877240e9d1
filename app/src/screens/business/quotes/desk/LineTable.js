import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, makeStyles, Row, Text, Touchable } from '../../../../components/kit';
import { plainColumn } from '../../../../platform/longRows';
import { IS_TOUCH, targetSize } from '../../../../platform/pointer';
import { ItemSearch } from '../reply/ItemSearch';
import { LineSheet } from '../reply/LineSheet';
import { useReplyLines } from '../reply/useReplyLines';
import { Cell } from './Cell';
import { columns } from './columns';
import { LineRow } from './LineRow';

function priceHeading({ vatRegistered, pricesIncludeVat }) {
  if (!vatRegistered) return 'price';
  return pricesIncludeVat ? 'priceWithVat' : 'priceBeforeVat';
}

const Heading = memo(function Heading({ column, name = column }) {
  const { t } = useTranslation('desk');
  return (
    <View role="columnheader" style={columns[column]}>
      <Text variant="caption" color="muted">
        {t(`table.${name}`)}
      </Text>
    </View>
  );
});

function Headings({ shop, sureCount, takeSure }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  return (
    <View role="row" style={[columns.row, styles.headings]}>
      <View role="columnheader" aria-label={t('line.available')} style={columns.available} />
      <Heading column="asked" />
      <Row role="columnheader" wrap style={columns.offered}>
        <Text variant="caption" color="muted">
          {t('table.offered')}
        </Text>
        {sureCount > 1 && (
          <Touchable onPress={takeSure} style={styles.takeSure}>
            <Text variant="caption" color="onBrand">
              {t('table.takeSure', { count: sureCount })}
            </Text>
          </Touchable>
        )}
      </Row>
      <Heading column="stock" />
      <Heading column="qty" />
      <Heading column="unitPriceVt" name={priceHeading(shop)} />
      <Heading column="readyInDays" />
      <Heading column="amount" />
      <View role="columnheader" aria-label={t('line.more')} style={columns.more} />
    </View>
  );
}

/** The line after the last, where an extra is typed. */
const NewItem = memo(function NewItem({ businessId, index, actions, inputs }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  function add(offer) {
    actions.add(offer);
    inputs.focusSoon(index, 'qty');
  }
  return (
    <View style={styles.newItem}>
      <ItemSearch
        ref={(input) => inputs.register(index, 'newItem', input)}
        businessId={businessId}
        input={Cell}
        aria-label={t('search.add')}
        placeholder={t('search.addHint')}
        onChoose={add}
        style={styles.newItemInput}
      />
    </View>
  );
});

export function LineTable({ request, form, takesFocus }) {
  const { t } = useTranslation('desk');
  const { businessId, shop } = request;
  const { rows, actions, inputs, canAdd, sureCount, takeSure } = useReplyLines(request, form);
  // The line whose sheet is open, and the control that opened it.
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    if (takesFocus && !IS_TOUCH) inputs.focusSoon(0, 'match', 'unitPriceVt', 'item');
  }, [takesFocus, inputs]);

  function closeSheet({ hasChosen }) {
    setOpened(null);
    inputs.focusSoon(opened.index, hasChosen ? 'unitPriceVt' : opened.from, 'newItem');
  }

  function takeSureAndGoOn() {
    takeSure();
    inputs.focusSoon(0, 'unitPriceVt', 'item');
  }

  return (
    <Card flush>
      <View role="table" aria-label={t('table.title')} style={plainColumn}>
        <Headings shop={shop} sureCount={sureCount} takeSure={takeSureAndGoOn} />
        {rows.map((row) => (
          <LineRow key={row.index} {...row} onOpen={setOpened} />
        ))}
      </View>
      {canAdd && <NewItem index={rows.length} {...{ businessId, actions, inputs }} />}
      {rows[opened?.index] && (
        <LineSheet
          businessId={businessId}
          row={rows[opened.index]}
          startsAtSearch={opened.from === 'item'}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  headings: { minHeight: 32 },
  takeSure: {
    minHeight: targetSize(0),
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.brand,
    borderRadius: radius.pill,
  },
  newItem: { padding: 6, borderTopWidth: 1, borderColor: colors.line },
  newItemInput: { textAlign: 'left', borderColor: 'transparent', borderRadius: radius.md },
}));
