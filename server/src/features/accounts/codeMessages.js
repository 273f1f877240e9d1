// Phones offer to fill in a code when it is the only long number in its message.
import { CODE_MINUTES } from '@lukluk/domain/accounts/schemas';

const WORDING = {
  en: {
    subject: 'Your Lukluk sign-in code',
    code: (code) => `Your Lukluk code is ${code}.`,
    advice: `It works for ${CODE_MINUTES} minutes. Do not share it.`,
    unasked: 'If you did not ask for it, you can ignore this message.',
  },
  fr: {
    subject: 'Votre code de connexion Lukluk',
    code: (code) => `Votre code Lukluk est ${code}.`,
    advice: `Il est valable ${CODE_MINUTES} minutes. Ne le partagez pas.`,
    unasked: 'Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.',
  },
};

export function codeMail(language, code) {
  const words = WORDING[language];
  return {
    subject: words.subject,
    text: [words.code(code), words.advice, words.unasked].join('\n\n'),
  };
}

export function codeText(language, code) {
  const words = WORDING[language];
  return `${words.code(code)} ${words.advice}`;
}
