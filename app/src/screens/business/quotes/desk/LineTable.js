import { vatModeOf } from '@lukluk/domain/money/vat';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, makeStyles, Stack, Text } from '../../../../components/kit';
import { holdingStickyHead, plainColumn, stickyHead } from '../../../../platform/longRows';
import { IS_TOUCH } from '../../../../platform/pointer';
import { ItemSearch } from '../reply/ItemSearch';
import { LineSheet } from '../reply/LineSheet';
import { TakeSure, useSureMatches } from '../reply/TakeSure';
import { useReplyLines } from '../reply/useReplyLines';
import { Cell } from './Cell';
import { columns, HEAD_HEIGHT } from './columns';
import { LineRow } from './LineRow';

function Heading({ column, name = column, context }) {
  const { t } = useTranslation('desk');
  return (
    <View role="columnheader" style={columns[column]}>
      <Text variant="caption" color="muted">
        {t(`table.${name}`, { context })}
      </Text>
    </View>
  );
}

const Headings = memo(function Headings({ shop }) {
  const { t } = useTranslation('desk');
  const styles = useStyles();
  const spoken = (column) => (
    <View role="columnheader" style={columns[column]}>
      <Text numberOfLines={1} style={styles.unseen}>
        {t(`line.${column}`)}
      </Text>
    </View>
  );
  return (
    <View role="row" style={[columns.row, styles.headings]}>
      {spoken('available')}
      <Heading column="asked" />
      <Heading column="offered" />
      <Heading column="stock" />
      <Heading column="qty" />
      <Heading column="unitPriceVt" name="price" context={vatModeOf(shop)} />
      <Heading column="readyInDays" />
      <Heading column="amount" />
      {spoken('more')}
    </View>
  );
});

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
  const { rows, drawn, actions, inputs, canAdd } = useReplyLines(request, form);
  const sure = useSureMatches(request, form);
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
    sure.take();
    inputs.focusSoon(0, 'unitPriceVt', 'item');
  }

  return (
    <Stack gap="sm">
      {sure.count > 1 && <TakeSure sure={sure} onPress={takeSureAndGoOn} />}
      <Card flush style={holdingStickyHead}>
        <View role="table" aria-label={t('table.title')} style={plainColumn}>
          <Headings shop={shop} />
          {drawn.map((row) => (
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
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  headings: {
    ...stickyHead,
    minHeight: HEAD_HEIGHT,
    backgroundColor: colors.card,
    boxShadow: `0 1px 0 ${colors.line}`,
  },
  unseen: { opacity: 0 },
  newItem: { padding: 6, borderTopWidth: 1, borderColor: colors.line },
  newItemInput: { textAlign: 'left', borderColor: 'transparent', borderRadius: radius.md },
}));
