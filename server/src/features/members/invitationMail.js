const WORDING = {
  en: {
    roles: { owner: 'an owner', manager: 'a manager', staff: 'a member of staff' },
    subject: ({ shop }) => `Join ${shop} on Lukluk`,
    text: ({ inviter, shop, role, link }) =>
      `${inviter} has invited you to join ${shop} on Lukluk as ${role}.\n\n` +
      `To accept, sign in with this e-mail address:\n${link}\n\n` +
      'If you were not expecting this, you can ignore it.',
  },
  fr: {
    roles: { owner: 'propriétaire', manager: 'responsable', staff: 'membre du personnel' },
    subject: ({ shop }) => `Rejoignez ${shop} sur Lukluk`,
    text: ({ inviter, shop, role, link }) =>
      `${inviter} vous invite à rejoindre ${shop} sur Lukluk en tant que ${role}.\n\n` +
      `Pour accepter, connectez-vous avec cette adresse e-mail :\n${link}\n\n` +
      'Si vous n’attendiez pas cette invitation, vous pouvez l’ignorer.',
  },
};

export function invitationMail(language, { to, role, ...facts }) {
  const { roles, subject, text } = WORDING[language];
  return { to, subject: subject(facts), text: text({ ...facts, role: roles[role] }) };
}
