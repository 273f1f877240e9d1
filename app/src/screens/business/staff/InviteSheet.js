import { newMember } from '@lukluk/domain/members/schemas';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../../components/accounts/fields';
import { Form, RadioField, SubmitButton, useForm } from '../../../components/form';
import { Sheet, toast } from '../../../components/kit';
import { useInviteMember } from '../../../services/members';
import { confirmAbout } from './useMemberActions';
import { useRoleOptions } from './useRoleOptions';

export function InviteSheet({ business, onClose }) {
  const { t } = useTranslation('businesses');
  const invite = useInviteMember(business.id);
  const roles = useRoleOptions(business.role);
  const confirmOwner = (name) => confirmAbout(t, 'owner', { name });
  const form = useForm({
    schema: newMember,
    initialValues: { inviteEmail: '', role: 'staff' },
    async onSubmit(input) {
      if (input.role === 'owner' && !(await confirmOwner(input.inviteEmail))) return;
      await invite.mutateAsync(input);
      onClose();
      toast(t('staff.sent', { email: input.inviteEmail }));
    },
  });
  return (
    <Sheet
      title={t('staff.inviteTitle')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('staff.send')} />}
    >
      <Form form={form}>
        <EmailField name="inviteEmail" hint={t('staff.inviteHint')} autoComplete="off" />
        <RadioField name="role" label={t('staff.role')} options={roles} />
      </Form>
    </Sheet>
  );
}
