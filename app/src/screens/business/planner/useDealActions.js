import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePeriodOf, useTitleOf } from '../../../components/deals/hooks';
import { confirm, toast, useErrorToast } from '../../../components/kit';
import { useDeleteDeal, useDuplicateDeal, useEndDeal } from '../../../services/planner';

/** What can be done to a planned deal. Each reports in a toast, since the deal's card may move. */
export function useDealActions(deal, timezone, { onRemoved } = {}) {
  const { t } = useTranslation('planner');
  const navigation = useNavigation();
  const showError = useErrorToast('planner');
  const titleOf = useTitleOf();
  const periodOf = usePeriodOf(timezone);

  const action = (mutation, { question, onDone }) => ({
    busy: mutation.isPending,
    async onPress() {
      if (question && !(await confirm({ ...question, destructive: true }))) return;
      await mutation.mutateAsync().then(onDone, showError);
    },
  });

  const askedFirst = (name, message, afterwards) => ({
    question: {
      title: t(`${name}.question`, { title: titleOf(deal) }),
      message,
      confirmLabel: t(`${name}.label`),
    },
    onDone() {
      toast(t(`${name}.done`));
      afterwards?.();
    },
  });

  function offerToEdit({ businessId, id: dealId, ...copy }) {
    const onPress = () => navigation.navigate('DealEditor', { businessId, dealId });
    toast(t('duplicate.done', { period: periodOf(copy) }), {
      action: { label: t('actions.edit'), onPress },
    });
  }

  const other = deal.warnings?.overlaps[0];
  const afterEnding = other ? t('end.withOthers', { other: titleOf(other) }) : t('end.consequence');

  return {
    duplicate: action(useDuplicateDeal(deal), { onDone: offerToEdit }),
    end: action(useEndDeal(deal), askedFirst('end', afterEnding)),
    remove: action(useDeleteDeal(deal), askedFirst('remove', t('remove.consequence'), onRemoved)),
  };
}
