import { object } from 'yup';

import * as fields from '../fields.js';

export const signUpSchema = object({ email: fields.email, password: fields.password(8) });

// A short password at sign-in is simply a wrong one.
export const signInSchema = object({ email: fields.email, password: fields.password(1) });

export const resetRequestSchema = object({ email: fields.email });

export const resetSchema = signUpSchema.shape({ code: fields.mailedCode });

export const codeSchema = object({ code: fields.mailedCode });

export const newPasswordSchema = object({
  password: fields.password(1),
  new_password: fields.password(8),
});

export const remindersSchema = object({
  reminders: fields.oneOf([true, false], 'Reminders must be true or false.'),
});
