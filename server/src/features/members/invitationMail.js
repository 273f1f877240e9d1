import { composeMail } from '../../plumbing/mail/composeMail.js';
import { stringsIn } from '../../plumbing/strings.js';

export function invitationMail(language, { to, role, ...facts }) {
  const t = stringsIn(language, 'businesses');
  return { to, ...composeMail(language, 'invitation', { ...facts, role: t(`roles.${role}`) }) };
}
