// An address may name what to make a list of. The list is made and kept, and takes the address's place.
import {
  listOfCart,
  listOfComparison,
  listOfMissing,
  listOfRequest,
  listOfWords,
} from '@lukluk/domain/lists/wantedLists';
import { MAX_ITEM_NAME_LENGTH } from '@lukluk/domain/quotes/limits';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, hasContent, PlaceholderScreen, Screen } from '../../../components/kit';
import { useComparison } from '../../../services/comparisons';
import { useSentAs } from '../../../services/lists';
import { useRequest } from '../../../services/quotes';
import { useCartGroups } from '../../../stores/cart';
import { startList } from '../../../stores/lists';
import { serverNow } from '../../../stores/serverClock';
import { useSignedIn } from '../../../stores/session';

function Meanwhile({ query = {} }) {
  const { t } = useTranslation('lists');
  return <PlaceholderScreen query={query} title={t('untitled')} />;
}

const sourceOf = ({ sentAs, tickedIds, details, items }) =>
  JSON.stringify([
    sentAs,
    tickedIds,
    details,
    items.map((item) => [item.qty, item.nameEn ?? item.nameFr]),
  ]);

/** With `again`, a shop's id, only that shop is ticked and the list is ready to send. */
function Opening({ makeList, again }) {
  const navigation = useNavigation();
  const open = useEffectEvent(() => {
    const made = makeList();
    if (!made) return navigation.replace('List');
    const list = again ? { ...made, tickedIds: [again] } : made;
    const { id, isEdited } = startList(list, sourceOf(list));
    navigation.replace('List', { id, step: again && !isEdited ? 'send' : undefined });
  });
  useEffect(() => {
    open();
  }, []);
  return <Meanwhile />;
}

const FromWords = ({ q }) => (
  <Opening makeList={() => listOfWords(q.slice(0, MAX_ITEM_NAME_LENGTH))} />
);

function FromCart() {
  // A group that may be with its shop already must be confirmed in the cart.
  const groups = useCartGroups().filter(({ attempt }) => !attempt);
  return <Opening makeList={() => groups.length > 0 && listOfCart(groups)} />;
}

function FromRequest({ requestId, again }) {
  const request = useRequest(requestId);
  const sent = useSentAs({ requestId });
  if (!hasContent(request) || sent.isLoading) return <Meanwhile query={request} />;
  const comparison = sent.data?.comparison;
  const isBeingCompared = comparison && !comparison.chosenRequestId;
  const makeList = () =>
    isBeingCompared ? listOfComparison(comparison, serverNow()) : listOfRequest(request.data);
  return <Opening makeList={makeList} again={again} />;
}

function FromComparison({ comparisonId, missing, again }) {
  const comparison = useComparison(comparisonId);
  if (!hasContent(comparison)) return <Meanwhile query={comparison} />;
  const listOf = missing && comparison.data.chosenRequestId ? listOfMissing : listOfComparison;
  return <Opening makeList={() => listOf(comparison.data, serverNow())} again={again} />;
}

function FromMyQuotes(params) {
  const { t } = useTranslation('lists');
  if (useSignedIn())
    return params.comparisonId ? <FromComparison {...params} /> : <FromRequest {...params} />;
  return (
    <Screen title={t('untitled')}>
      <EmptyState icon="lock-closed-outline" title={t('errors.sign_in_required')}>
        <Button label={t('accounts:signIn.screen')} to={{ screen: 'SignIn' }} />
      </EmptyState>
    </Screen>
  );
}

export const isWayIn = ({ q, from, requestId, comparisonId }) =>
  Boolean(requestId || comparisonId || from === 'cart' || q?.trim());

export function WayIn(params) {
  if (params.requestId || params.comparisonId) return <FromMyQuotes {...params} />;
  return params.from === 'cart' ? <FromCart /> : <FromWords {...params} />;
}
