import { planAsk, suggestedShopIds, takesRequests } from '@lukluk/domain/comparisons/askPlans';
import { useKeptState } from '../../../components/form/useKeptState';
import { useStep } from '../../../components/kit';
import { awaitsConfirmation } from '../../../components/quotes/Unconfirmed';
import { useAskShops, useStockists } from '../../../services/askShops';
import { ItemsStep } from './ItemsStep';
import { ShopsStep } from './ShopsStep';
import { UnconfirmedStep } from './UnconfirmedStep';

function Steps({ list, draftKey }) {
  const [step, goTo, backToShops] = useStep('step');
  const [{ addedIds, chosenIds, edits, details }, choose, forget] = useKeptState(draftKey, {
    addedIds: [],
    chosenIds: null,
    edits: {},
    details: { deliveryAddress: list.deliveryAddress, note: '', name: '' },
  });
  const query = useStockists(list, addedIds);
  const sending = useAskShops(list);

  const stockists = query.data?.filter(takesRequests) ?? [];
  const tickedIds = chosenIds ?? suggestedShopIds(stockists, list);
  const plans = stockists
    .filter(({ shop }) => tickedIds.includes(shop.id))
    .map((stockist) => planAsk(stockist, list, edits[stockist.shop.id]));

  const addShop = (shopId) =>
    choose({
      addedIds: [...addedIds.filter((id) => tickedIds.includes(id)), shopId],
      chosenIds: [...tickedIds, shopId],
    });
  function goOn() {
    choose({ chosenIds: tickedIds });
    goTo('items');
  }
  function edit(shopId, { picks, ...rest }) {
    const before = edits[shopId];
    const edited = { ...before, ...rest, picks: { ...before?.picks, ...picks } };
    choose({ edits: { ...edits, [shopId]: edited } });
  }

  if (awaitsConfirmation(sending) || sending.waitsForCart) {
    return <UnconfirmedStep list={list} sending={sending} onSent={forget} />;
  }
  return step === 'items' && plans.length > 0 ? (
    <ItemsStep
      list={list}
      plans={plans}
      details={details}
      sending={sending}
      onEdit={edit}
      onDetails={(changes) => choose({ details: { ...details, ...changes } })}
      onSent={forget}
      onBack={backToShops}
    />
  ) : (
    <ShopsStep
      list={list}
      query={query}
      stockists={stockists}
      tickedIds={plans.map(({ shop }) => shop.id)}
      onTick={(ids) => choose({ chosenIds: ids })}
      onAdd={addShop}
      onContinue={goOn}
    />
  );
}

/** Two steps, the shops and then their items. What the shopper chose survives Back and a reload. */
export function AskFlow({ list }) {
  // Picks go by position, so they start afresh if the items change, as another tab may make them.
  const draftKey = `ask:${JSON.stringify([list.askedShopIds, list.items])}`;
  return <Steps key={draftKey} list={list} draftKey={draftKey} />;
}
