import { MAX_ITEM_NAME_LENGTH } from '@lukluk/domain/quotes/limits';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Footnote, Input, Stack, useAfterPause } from '../../../../components/kit';
import { onUpOrDown } from '../../../../platform/shortcuts';
import { useOnline } from '../../../../services/connection';
import { useProductsToOffer } from '../../../../services/inbox';
import { OfferRow } from './OfferRow';
import { offerOfProduct, typedOffer } from './offers';

const PAUSE_MS = 200;

/** The text itself comes before the products that meet only some of it. */
function offersFor(text, products) {
  const offers = (match) => products.filter((one) => one.match === match).map(offerOfProduct);
  return [...offers('full'), ...(text ? [typedOffer(text)] : []), ...offers('near')];
}

/**
 * Finds one of the shop's products, or takes a name as typed. With nothing typed it lists those
 * that are `like` a requested line. Other props go to the input, which `input` may replace.
 */
export function ItemSearch({ businessId, like, onChoose, input: Box = Input, ...props }) {
  const { t } = useTranslation('desk');
  const isOnline = useOnline();
  const [typed, setTyped] = useState('');
  const [place, setPlace] = useState(0);
  // Counts keys and choices, so that a slow search chooses nothing after either.
  const turn = useRef(0);
  const text = typed.trim();
  const sought = text || (like?.name ?? '');
  const { query, searchNow } = useProductsToOffer(businessId, useAfterPause(sought, PAUSE_MS));
  const offersAmong = (products) =>
    offersFor(text, text ? products : products.filter(({ id }) => id !== like.productId));
  const offers = sought ? offersAmong(query.data ?? []) : [];

  function type(next) {
    turn.current++;
    setTyped(next);
    setPlace(0);
  }

  function choose(offer) {
    type('');
    onChoose(offer);
  }

  /** A quick typist presses Enter while the results of an earlier text still show. */
  async function chooseHighlighted() {
    const pressedAt = ++turn.current;
    const isShown = place > 0 || !sought || !isOnline;
    const current = isShown ? offers : await searchNow(sought).then(offersAmong, () => []);
    if (pressedAt === turn.current && current[place]) choose(current[place]);
  }

  const moveHighlight = (step) => setPlace(Math.max(0, Math.min(place + step, offers.length - 1)));

  return (
    <Stack gap="xs">
      <Box
        value={typed}
        maxLength={MAX_ITEM_NAME_LENGTH}
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        onChangeText={type}
        onKeyPress={onUpOrDown(moveHighlight)}
        onSubmitEditing={chooseHighlighted}
        {...props}
      />
      {sought !== '' && (
        <Stack gap="none" role="group" aria-label={t('search.results')} aria-live="polite">
          {offers.map((offer, at) => (
            <OfferRow
              key={offer.productId}
              offer={offer}
              isHighlighted={at === place}
              onPress={() => choose(offer)}
            />
          ))}
          <ErrorNotice error={query.error} onRetry={query.refetch} />
          {query.isPending && (
            <Footnote align="center">
              {t(isOnline ? 'search.searching' : 'search.offline')}
            </Footnote>
          )}
        </Stack>
      )}
    </Stack>
  );
}
