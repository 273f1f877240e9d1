import { z } from 'zod';
import { endpoint } from '../api/endpoint.js';
import { language, personName, typedPhone, userShape } from './schemas.js';

export const getMe = endpoint('GET /me', { access: 'user', reply: userShape });

export const updateMe = endpoint('PATCH /me', {
  access: 'user',
  body: z.object({ name: personName, phone: typedPhone, language }).partial(),
  reply: userShape,
});
