import { planAsk, suggestedShopIds, takesRequests } from '@lukluk/domain/comparisons/askPlans';
import { useState } from 'react';
import { useAskShops, useStockists } from '../../../services/askShops';
import { ItemsStep } from './ItemsStep';
import { ShopsStep } from './ShopsStep';

/** Two steps, the shops and then their items. All that the shopper chose survives going back. */
export function AskFlow({ list }) {
  const [step, setStep] = useState('shops');
  const [addedIds, setAddedIds] = useState([]);
  const [chosenIds, setChosenIds] = useState(null);
  const [edits, setEdits] = useState({});
  const [details, setDetails] = useState({
    deliveryAddress: list.deliveryAddress,
    note: '',
    name: '',
  });
  const query = useStockists(list, addedIds);
  const sending = useAskShops(list.cart);

  const stockists = query.data?.filter(takesRequests) ?? [];
  const tickedIds = chosenIds ?? suggestedShopIds(stockists, list);
  const plans = stockists
    .filter(({ shop }) => tickedIds.includes(shop.id))
    .map((stockist) => planAsk(stockist, list, edits[stockist.shop.id]));

  function addShop(shopId) {
    setAddedIds([...addedIds.filter((id) => tickedIds.includes(id)), shopId]);
    setChosenIds([...tickedIds, shopId]);
  }
  function goOn() {
    setChosenIds(tickedIds);
    setStep('items');
  }
  const edit = (shopId, { picks, ...rest }) =>
    setEdits(({ [shopId]: before, ...others }) => ({
      ...others,
      [shopId]: { ...before, ...rest, picks: { ...before?.picks, ...picks } },
    }));

  return step === 'items' && plans.length > 0 ? (
    <ItemsStep
      list={list}
      plans={plans}
      details={details}
      sending={sending}
      onEdit={edit}
      onDetails={(changes) => setDetails({ ...details, ...changes })}
      onBack={() => setStep('shops')}
    />
  ) : (
    <ShopsStep
      list={list}
      query={query}
      stockists={stockists}
      tickedIds={plans.map(({ shop }) => shop.id)}
      onTick={setChosenIds}
      onAdd={addShop}
      onContinue={goOn}
    />
  );
}
