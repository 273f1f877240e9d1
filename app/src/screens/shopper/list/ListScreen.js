import { emptyList } from '@lukluk/domain/lists/wantedLists';
import { useCallback, useMemo } from 'react';
import { useStep } from '../../../components/kit';
import { awaitsConfirmation } from '../../../components/quotes/Unconfirmed';
import { useAskShops } from '../../../services/lists';
import { changeList, startList, useList } from '../../../stores/lists';
import { ListStep } from './ListStep';
import { SendStep } from './sending/SendStep';
import { UnconfirmedStep } from './sending/UnconfirmedStep';
import { useShopsForList } from './useShopsForList';
import { isWayIn, WayIn } from './WayIn';

/** Two steps: the items and shops, then the delivery. Each change is kept on the device at once. */
function List({ listId, town, navigation }) {
  const kept = useList(listId);
  const empty = useMemo(() => emptyList(town), [town]);
  const list = kept ?? empty;
  const keptId = kept?.id;
  const [step, goTo, backToList] = useStep('step');
  const shops = useShopsForList(list);
  const sending = useAskShops(list, shops.refresh);

  // A list is kept from its first line on.
  const change = useCallback(
    (edit) =>
      keptId ? changeList(keptId, edit) : navigation.setParams({ id: startList(edit(empty)).id }),
    [keptId, empty, navigation],
  );

  function goOn() {
    change((before) => ({ ...before, tickedIds: shops.ticked.map(({ shop }) => shop.id) }));
    sending.reset();
    goTo('send');
  }

  if (awaitsConfirmation(sending))
    return <UnconfirmedStep list={list} shops={shops} sending={sending} />;
  const hasShopsToAsk = shops.ticked.length > 0 || !shops.areKnown || sending.isPending;
  return step === 'send' && list.items.length > 0 && hasShopsToAsk ? (
    <SendStep list={list} shops={shops} sending={sending} onChange={change} onBack={backToList} />
  ) : (
    <ListStep list={list} shops={shops} onChange={change} onContinue={goOn} />
  );
}

export function ListScreen({ route: { params = {} }, navigation }) {
  return isWayIn(params) ? (
    <WayIn {...params} />
  ) : (
    <List listId={params.id} town={params.town} navigation={navigation} />
  );
}
