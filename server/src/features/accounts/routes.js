import * as endpoints from '@lukluk/domain/accounts/endpoints';
import { route } from '../../plumbing/http/route.js';
import { deleteAccount } from './deletion.js';
import { confirmEmail, sendEmailCode } from './emails.js';
import { changePassword } from './passwords.js';
import { confirmPhone, sendPhoneCode } from './phones.js';
import { endSession } from './sessions.js';
import { sendSignInCode, signInWithCode, signInWithPassword } from './signIn.js';
import { updateProfile } from './users.js';

export function accountRoutes(services) {
  const { db, sms } = services;
  const withIp = (act) => (call) => act(services, { ...call, ip: call.request.ip });
  return [
    route(endpoints.getSignInMethods, () => ({ sms: Boolean(sms) })),
    route(endpoints.requestCode, withIp(sendSignInCode)),
    route(endpoints.signInWithCode, withIp(signInWithCode)),
    route(endpoints.signInWithPassword, withIp(signInWithPassword)),
    route(endpoints.endSession, ({ token }) => endSession(db, token)),
    route(endpoints.getMe, ({ user }) => user),
    route(endpoints.updateMe, ({ user, body }) => updateProfile(db, user.id, body)),
    route(endpoints.deleteMe, ({ user, now }) => deleteAccount(services, user.id, now)),
    route(endpoints.setPassword, withIp(changePassword)),
    route(endpoints.requestPhoneCode, withIp(sendPhoneCode)),
    route(endpoints.confirmPhone, withIp(confirmPhone)),
    route(endpoints.requestEmailCode, withIp(sendEmailCode)),
    route(endpoints.confirmEmail, withIp(confirmEmail)),
  ];
}
