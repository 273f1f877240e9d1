import { priceText } from '@lukluk/domain/catalog/wording';
import { BY_NAME, LEFT_OUT } from '@lukluk/domain/comparisons/askPlans';
import { formatNumber } from '@lukluk/domain/money/format';
import { withVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Differences } from '../../../components/catalog/Differences';
import { useNameOf } from '../../../components/catalog/hooks';
import {
  Badge,
  Button,
  Icon,
  makeStyles,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/kit';
import { useLanguage } from '../../../stores/preferences';

const ICONS = { [BY_NAME]: 'chatbubble-ellipses-outline', [LEFT_OUT]: 'remove-circle-outline' };

export function usePriceOf(shop) {
  const language = useLanguage();
  return ({ unitPriceVt }) => priceText(language, withVat(unitPriceVt, shop));
}

function Suggestion({ shop, match, onConfirm }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const nameOf = useNameOf();
  const priceOf = usePriceOf(shop);
  return (
    <Row style={styles.suggestion}>
      <Stack gap="none" grow>
        <Text variant="label">{nameOf(match)}</Text>
        <Text variant="small">{`${t(`fits.${match.fit}`)} · ${priceOf(match)}`}</Text>
        <Differences match={match} />
      </Stack>
      <Button
        small
        variant="secondary"
        label={t('ask.use')}
        aria-label={`${t('ask.use')}: ${nameOf(match)}`}
        onPress={onConfirm}
      />
    </Row>
  );
}

export function PlanLine({ shop, line, hasChanged, onOpen, onConfirm }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const nameOf = useNameOf();
  const priceOf = usePriceOf(shop);
  const { wanted, match, choice, qty, suggestion } = line;
  const wantedText = `${formatNumber(wanted.qty)} × ${nameOf(wanted)}`;
  const askedText = `${formatNumber(qty)} × ${nameOf(match ?? wanted)}`;
  return (
    <View style={styles.line}>
      <Touchable accessibilityHint={t('ask.changeHint')} style={styles.summary} onPress={onOpen}>
        <Icon
          name={ICONS[choice] ?? 'checkmark-circle'}
          size={20}
          color={match ? 'success' : 'muted'}
        />
        <Stack gap="none" grow>
          <Text variant="label" color={choice === LEFT_OUT ? 'muted' : 'ink'}>
            {askedText}
          </Text>
          {(!match || askedText !== wantedText) && (
            <Text variant="small" color="muted">
              {match ? t('ask.insteadOf', { item: wantedText }) : t(`ask.${choice}.done`)}
            </Text>
          )}
          {match && <Differences match={match} />}
          {hasChanged && <Badge tone="warning" label={t('ask.priceChanged')} />}
        </Stack>
        {match && (
          <Stack gap="none" align="flex-end">
            <Text variant="label">{priceOf(match)}</Text>
            {match.unitPriceVt !== null && (
              <Text variant="small" color="muted">
                {t('ask.each')}
              </Text>
            )}
          </Stack>
        )}
        <Icon name="chevron-forward" size={16} color="muted" />
      </Touchable>
      {suggestion && <Suggestion shop={shop} match={suggestion} onConfirm={onConfirm} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  line: { borderTopWidth: 1, borderColor: colors.line },
  summary: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  suggestion: {
    marginBottom: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    backgroundColor: colors.warningSoft,
    borderRadius: radius.md,
  },
}));
