import { useTranslation } from 'react-i18next';
import { confirm, toast, useErrorToast } from '../../../components/kit';
import { useRemoveMember, useUpdateMember } from '../../../services/members';

/** `topic` is 'owner', 'self' or 'remove'. */
export const confirmAbout = (t, topic, { name, confirmLabel }) =>
  confirm({
    title: t(`staff.${topic}Title`, { name }),
    message: t(`staff.${topic}Message`),
    confirmLabel,
    destructive: true,
  });

/** Changes to a member. Those that the user cannot take back alone are asked about first. */
export function useMemberActions(member, { name, isMe }) {
  const { t } = useTranslation('businesses');
  const showError = useErrorToast();
  const update = useUpdateMember(member);
  const removal = useRemoveMember(member);

  const ask = (topic, confirmLabel) => confirmAbout(t, topic, { name, confirmLabel });

  const report = (saving) => saving.then(() => toast(t('saved')), showError);

  return {
    isBusy: update.isPending || removal.isPending,
    /** The member as they are about to be, so that a switch moves at once on a slow connection. */
    shown: update.isPending ? { ...member, ...update.variables } : member,
    async change(changes) {
      if (changes.role === member.role) return;
      if (isMe && !(await ask('self'))) return;
      if (changes.role === 'owner' && !(await ask('owner'))) return;
      await report(update.mutateAsync({ ...changes, version: member.version }));
    },
    async remove() {
      if (await ask(isMe ? 'self' : 'remove', t('actions.remove')))
        await report(removal.mutateAsync());
    },
  };
}
