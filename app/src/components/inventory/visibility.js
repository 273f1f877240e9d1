import { useTranslation } from 'react-i18next';
import { useOnline } from '../../services/connection';
import { Badge, Text, Toggle, useErrorToast } from '../kit';

/** Says that shoppers do not see a product or category, and why. */
export function HiddenBadge({ item: { visible, listed, hiddenByOperator } }) {
  const { t } = useTranslation('inventory');
  if (listed) return null;
  if (hiddenByOperator) return <Badge tone="danger" label={t('operator:owner.hidden')} />;
  const label = t(visible ? 'visibility.hiddenAbove' : 'visibility.hidden');
  return <Badge icon="eye-off-outline" label={label} />;
}

/** Stands above a list's switches and says what they do. */
export function VisibilityCaption() {
  const { t } = useTranslation('inventory');
  return (
    <Text aria-hidden variant="caption" color="muted" align="right">
      {t('fields.visible')}
    </Text>
  );
}

/** Shows or hides an item through its `update` mutation. The switch moves before the reply. */
export function VisibilityToggle({ item, name, update }) {
  const { t } = useTranslation('inventory');
  const onError = useErrorToast();
  return (
    <Toggle
      hideLabel
      label={t('visibility.of', { name })}
      value={update.isPending ? update.variables.visible : item.visible}
      disabled={!useOnline()}
      onChange={(visible) => update.mutateAsync({ visible }).catch(onError)}
    />
  );
}
