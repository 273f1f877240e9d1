import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import {
  codeEntry,
  codeRequest,
  codeSignIn,
  emailCodeRequest,
  emailConfirmation,
  passwordChange,
  passwordSignIn,
  phoneCodeRequest,
  profileChanges,
  sentCodeShape,
  sessionShape,
  userShape,
} from './schemas.js';

export const getSignInMethods = endpoint('GET /auth/methods', {
  access: 'public',
  reply: z.object({ sms: z.boolean() }),
});

export const requestCode = endpoint('POST /auth/code', {
  access: 'public',
  body: codeRequest,
  reply: sentCodeShape,
});

export const signInWithCode = endpoint('POST /auth/verify', {
  access: 'public',
  body: codeSignIn,
  reply: sessionShape,
});

export const signInWithPassword = endpoint('POST /auth/password', {
  access: 'public',
  body: passwordSignIn,
  reply: sessionShape,
});

export const endSession = endpoint('POST /auth/sign-out', { access: 'user', creates: false });

export const getMe = endpoint('GET /me', { access: 'user', reply: userShape });

export const updateMe = endpoint('PATCH /me', {
  access: 'user',
  body: profileChanges,
  reply: userShape,
});

export const deleteMe = endpoint('DELETE /me', { access: 'user' });

export const setPassword = endpoint('PUT /me/password', {
  access: 'user',
  body: passwordChange,
  reply: userShape,
});

export const requestPhoneCode = endpoint('POST /me/phone/code', {
  access: 'user',
  creates: false,
  body: phoneCodeRequest,
  reply: sentCodeShape,
});

export const confirmPhone = endpoint('POST /me/phone/confirm', {
  access: 'user',
  creates: false,
  body: codeEntry,
  reply: userShape,
});

export const requestEmailCode = endpoint('POST /me/email/code', {
  access: 'user',
  creates: false,
  body: emailCodeRequest,
  reply: sentCodeShape,
});

export const confirmEmail = endpoint('POST /me/email/confirm', {
  access: 'user',
  creates: false,
  body: emailConfirmation,
  reply: userShape,
});
