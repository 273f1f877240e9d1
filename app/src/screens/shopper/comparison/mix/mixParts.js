import { formatVatu } from '@lukluk/domain/money/format';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Footnote,
  OfflineReason,
  Row,
  Stack,
  Text,
  useLayout,
} from '../../../../components/kit';
import { useShownComparison } from '../ComparisonContext';
import { Missing, PurchaseHeadline } from '../purchaseParts';
import { useMix } from './MixContext';

export function UndoMoves() {
  const { t } = useTranslation('comparisons');
  const { moves, undoMoves } = useMix();
  if (moves.length === 0) return null;
  return (
    <Button
      small
      variant="secondary"
      icon="arrow-undo-outline"
      label={t('mix.undo')}
      onPress={undoMoves}
    />
  );
}

export function MixHeadline() {
  const { view } = useMix();
  return (
    <>
      <PurchaseHeadline purchase={view} />
      <Missing purchase={view} />
    </>
  );
}

export function MixNotes() {
  const { amountsNote } = useShownComparison().view;
  return <Footnote>{[amountsNote, ...useMix().view.notes].join(' ')}</Footnote>;
}

/** The screen's footer, where the total stays in view however far down a row is moved. */
export function MixBar() {
  const { t } = useTranslation('comparisons');
  const { isWide } = useLayout();
  const { open } = useShownComparison();
  const { parts, lineIds, totalVt, savingVt } = useMix().purchase;
  return (
    <>
      <OfflineReason />
      <Row gap="lg" justify="flex-end">
        <Stack role="status" gap="none">
          <Text variant="price">{formatVatu(totalVt)}</Text>
          {savingVt ? (
            <Text variant="caption" color={savingVt > 0 ? 'success' : 'warning'}>
              {t(savingVt > 0 ? 'mix.saves' : 'mix.costsMore', { amount: Math.abs(savingVt) })}
            </Text>
          ) : null}
        </Stack>
        <Button
          needsNetwork
          grow={!isWide}
          label={t('mix.review', { count: parts.length })}
          onPress={() => open('accept', { lineIds })}
        />
      </Row>
    </>
  );
}
