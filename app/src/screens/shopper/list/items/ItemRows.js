import { foundFor } from '@lukluk/domain/lists/stockists';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, useLayout } from '../../../../components/kit';
import { ItemRow } from './ItemRow';

const ROWS_AT_FIRST = { phone: 6, wide: 30 };

/** A long list shows a few rows, around the one at `newestAt`, so that the shops stay within reach. */
export function ItemRows({
  items,
  newestAt,
  shops: { findings, pending },
  quantities,
  onChange,
  onOpen,
}) {
  const { t } = useTranslation('lists');
  const most = ROWS_AT_FIRST[useLayout().isWide ? 'wide' : 'phone'];
  const [showsAll, setShowsAll] = useState(false);
  const drawsAll = useDeferredValue(showsAll);
  const from = Math.max(0, Math.min(newestAt, items.length - most));
  return (
    <Card flush>
      <View
        role="list"
        aria-label={t('quotes:items.title')}
        style={items.length <= most && styles.overEdge}
      >
        {(drawsAll ? items : items.slice(from, from + most)).map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            found={foundFor(findings, item)}
            shops={findings.shops}
            isLookingUp={!foundFor(findings, item) && pending?.isFetching}
            error={quantities.errors[item.id]}
            onError={quantities.setError}
            onChange={onChange}
            onOpen={onOpen}
          />
        ))}
      </View>
      {items.length > most && (
        <Button
          variant="ghost"
          label={showsAll ? t('showFewer') : t('showAll', { count: items.length })}
          busy={showsAll !== drawsAll}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Card>
  );
}

// The last row's rule would double the card's.
const styles = StyleSheet.create({ overEdge: { marginBottom: -1 } });
