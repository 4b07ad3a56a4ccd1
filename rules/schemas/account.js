import { object } from 'yup';

import * as fields from '../fields.js';

export const signUpSchema = object({ email: fields.email, password: fields.password(8) });

// A short password at sign-in is simply a wrong one.
export const signInSchema = object({ email: fields.email, password: fields.password(1) });

export const resetRequestSchema = object({ email: fields.email });

export const resetSchema = signUpSchema.shape({ code: fields.resetCode });
