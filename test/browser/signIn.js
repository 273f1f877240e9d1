import { codeSentTo } from '../support/codes.js';

/** Waits for the code field, which shows once the code is sent, and fills it from an outbox. */
export async function fillCode(page, outbox, address) {
  const field = page.getByRole('textbox', { name: 'Six-digit code' });
  await field.waitFor();
  await field.fill(codeSentTo(outbox, address));
}

/** Starts on the sign-in screen. A new user is then asked for `giveContactDetails`. */
export async function signInByCode(page, server, email) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await fillCode(page, server.mailer, email);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function giveContactDetails(page, { name = 'Mere Kalo', phone = '555 1234' } = {}) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await page.getByRole('button', { name: 'Continue' }).click();
}
