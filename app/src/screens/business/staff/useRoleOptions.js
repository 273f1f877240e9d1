import { rolesManagedBy } from '@lukluk/domain/businesses/roles';
import { useTranslation } from 'react-i18next';

/** The roles that a member may grant, the least powerful first. */
export function useRoleOptions(myRole) {
  const { t } = useTranslation('businesses');
  return rolesManagedBy(myRole)
    .map((role) => ({ value: role, label: t(`roles.${role}`), hint: t(`roleHints.${role}`) }))
    .reverse();
}
