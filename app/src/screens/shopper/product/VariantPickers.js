import { pickersFor } from '@lukluk/domain/catalog/variants/pickers';
import { optionLabel } from '@lukluk/domain/catalog/variants/wording';
import { dotted } from '@lukluk/domain/catalog/wording';
import { dealEndsOf, priceAt } from '@lukluk/domain/deals/prices';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import {
  ErrorNotice,
  Footnote,
  Icon,
  makeStyles,
  Row,
  Select,
  Skeleton,
  Stack,
  Text,
  Touchable,
} from '../../../components/kit';
import { pressedState } from '../../../platform/ariaStates';
import { useServerNow } from '../../../services/clock';
import { TOUCH_SIZE } from '../../../theme/tokens';

const MOST_BUTTONS = 24;

/** Returns a function that gives what a shopper should know before picking a value, or ''. */
function useNoteOf() {
  const { t } = useTranslation('storefront');
  return ({ leadsToDeal, isSoldOut, changesOthers }) =>
    dotted(
      leadsToDeal && t('deals:deal'),
      isSoldOut && t('stock.out'),
      changesOthers && t('product.changesOthers'),
    );
}

function ValueButton({ choice, onChoose }) {
  const styles = useStyles();
  const name = useNameOf()(choice);
  const note = useNoteOf()(choice);
  const { variant, isChosen, isSoldOut, changesOthers } = choice;
  const usualColor = isSoldOut || changesOthers ? 'muted' : 'ink';
  return (
    <Touchable
      label={dotted(name, note)}
      {...pressedState(isChosen)}
      setsParams={{ variant: variant.id }}
      onPress={() => onChoose(variant)}
      style={[
        styles.value,
        isSoldOut && styles.soldOut,
        changesOthers && styles.changesOthers,
        isChosen && styles.chosen,
      ]}
    >
      {choice.leadsToDeal && (
        <Icon name="pricetag" size={14} color={isChosen ? 'onBrand' : 'dealText'} />
      )}
      <Text
        variant="label"
        color={isChosen ? 'onBrand' : usualColor}
        style={[styles.name, isSoldOut && styles.struck]}
      >
        {name}
      </Text>
    </Touchable>
  );
}

/** `count` is how many values to keep room for. */
function Picker({ name, values, count = values.length, onChoose }) {
  const { t, i18n } = useTranslation('storefront');
  const nameOf = useNameOf();
  const noteOf = useNoteOf();
  const label = optionLabel(i18n.language, name);
  if (count > MOST_BUTTONS) {
    return (
      <Select
        label={label}
        options={values.map((it) => ({ value: it.value, label: nameOf(it), hint: noteOf(it) }))}
        value={values.find(({ isChosen }) => isChosen)?.value}
        onChange={(picked) => onChoose(values.find(({ value }) => value === picked).variant)}
      />
    );
  }
  const soldOut = values.filter(({ isSoldOut }) => isSoldOut).length;
  return (
    <Stack role="group" aria-label={label} gap="sm">
      <Row justify="space-between">
        <Text variant="strong" grow>
          {label}
        </Text>
        {soldOut > 0 && <Footnote>{t('product.soldOutValues', { count: soldOut })}</Footnote>}
      </Row>
      <Row wrap>
        {values.map((choice) => (
          <ValueButton key={choice.value} choice={choice} onChoose={onChoose} />
        ))}
        {Array.from({ length: count - values.length }, (_, at) => (
          <Skeleton key={at} width={64} height={TOUCH_SIZE} radius="md" />
        ))}
      </Row>
    </Stack>
  );
}

/** Without its group, a product knows only its own values, and how many others there are. */
const ownPickers = (product, isLoading) =>
  product.group.options.map(({ name, count }, at) => {
    const value = product.optionValues[at];
    const own = { value, nameEn: value, variant: product, isChosen: true };
    return { name, values: [own], count: isLoading ? count : 1 };
  });

/** A picker for each option of the product's `group`, a query. `onChoose` gets a variant. */
export function VariantPickers({ product, group, onChoose }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const now = useServerNow((group.data?.variants ?? []).flatMap(dealEndsOf));
  const hasDeal = (variant) => priceAt(variant, variant.shop, now).deal !== null;
  const pickers = group.data
    ? pickersFor(group.data, product, hasDeal)
    : ownPickers(product, group.isLoading);
  return (
    <Stack gap="lg" style={styles.pickers}>
      {pickers.map((picker) => (
        <Picker key={picker.name} {...picker} onChoose={onChoose} />
      ))}
      {group.isLoadingError && <ErrorNotice error={group.error} onRetry={group.refetch} />}
      {group.isPaused && !group.data && <Footnote>{t('product.choicesOffline')}</Footnote>}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  pickers: { paddingVertical: space.sm },
  value: {
    minWidth: 48,
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
  },
  soldOut: { backgroundColor: colors.well, borderColor: colors.line },
  changesOthers: { borderStyle: 'dashed', borderColor: colors.outline },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
