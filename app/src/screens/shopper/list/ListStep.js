import { dotted } from '@lukluk/domain/catalog/wording';
import { MAX_REQUEST_LINES } from '@lukluk/domain/quotes/limits';
import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {
  Button,
  Column,
  Columns,
  FooterActions,
  Notice,
  Screen,
  useLayout,
} from '../../../components/kit';
import { useTypedQuantities } from '../../../components/quotes/useTypedQuantities';
import { AddItems } from './items/AddItems';
import { LastNumbers, SkippedLines } from './items/DoubtfulLines';
import { ItemRows } from './items/ItemRows';
import { ItemSheet } from './items/ItemSheet';
import { ListMenu } from './ListMenu';
import { HowItWorks, KeptLists } from './NewList';
import { WhoToAsk } from './shops/WhoToAsk';

/** What is wanted, and whom to ask for it. */
export function ListStep({ list, shops, onChange, onContinue }) {
  const { t } = useTranslation('lists');
  const { isWide } = useLayout();
  const quantities = useTypedQuantities();
  const [openItemId, setOpenItemId] = useState(null);
  const [newestAt, setNewestAt] = useState(0);
  const count = list.items.length;
  const showAdded = useLatestCallback(() => startTransition(() => setNewestAt(count)));
  const openItem = list.items.find(({ id }) => id === openItemId);
  const block = [
    Object.values(quantities.errors).some(Boolean) && 'bad_quantity',
    count > MAX_REQUEST_LINES && 'too_many_lines',
  ].find(Boolean);

  const footer = (
    <FooterActions>
      {block && (
        <Notice
          tone="danger"
          message={t(`quotes:cart.blocks.${block}`, { max: MAX_REQUEST_LINES })}
        />
      )}
      <Button
        label={t('continue', { count: shops.ticked.length })}
        disabled={shops.ticked.length === 0 || Boolean(block)}
        onPress={onContinue}
      />
    </FooterActions>
  );
  return (
    <Screen
      title={list.name || t(list.id ? 'untitled' : 'new')}
      subtitle={list.id && dotted(t('quotes:items.count', { count }), t('kept'))}
      actions={list.id && <ListMenu list={list} onChange={onChange} />}
      width={isWide ? 'wide' : 'regular'}
      footer={count > 0 && footer}
    >
      <Columns>
        <Column share={3}>
          <AddItems count={count} onChange={onChange} onAdded={showAdded} />
          <LastNumbers items={list.items} onChange={onChange} />
          {count > 0 ? (
            <ItemRows
              items={list.items}
              newestAt={newestAt}
              shops={shops}
              quantities={quantities}
              onChange={onChange}
              onOpen={setOpenItemId}
            />
          ) : (
            list.skipped.length === 0 && <HowItWorks />
          )}
          <SkippedLines lines={list.skipped} onChange={onChange} onAdded={showAdded} />
        </Column>
        <Column share={2}>
          {count > 0 ? (
            <WhoToAsk list={list} shops={shops} onChange={onChange} />
          ) : (
            <KeptLists exceptId={list.id} />
          )}
        </Column>
      </Columns>
      {openItem && (
        <ItemSheet
          item={openItem}
          shops={shops}
          onChange={onChange}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </Screen>
  );
}
