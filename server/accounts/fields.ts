import { z } from 'zod';
import { field, line, type Form } from '../site/forms';
import { PASSWORD_LENGTH } from './createAuth';

const BAD_EMAIL = 'Enter an email address, such as name@example.com.';

export const emailField = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)

  // What a browser's own field takes, and a dot in the domain.
  .regex(z.regexes.html5Email, BAD_EMAIL)
  .regex(/@.+\./, BAD_EMAIL);
export const nameField = line(60, 'Enter your name.');

export const passwordField = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(PASSWORD_LENGTH.max, 'That is too long to be your password.');
export const newPasswordField = z
  .string('Choose a password.')
  .min(PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters.`)
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`);

export const nameInput = (form: Form) =>
  field(form, {
    name: 'name',
    label: 'Name',
    autocomplete: 'nickname',
    hint: 'Shown on the recordings that you upload.',
  });

export const emailInput = (form: Form, hint?: string) =>
  field(form, { name: 'email', label: 'Email', type: 'email', autocomplete: 'username', hint });

export const passwordInput = (form: Form) =>
  field(form, { name: 'password', label: 'Password', type: 'password', autocomplete: 'current-password' });

export const newPasswordInput = (form: Form) =>
  field(form, {
    name: 'password',
    label: 'Password',
    type: 'password',
    autocomplete: 'new-password',
    hint: `At least ${PASSWORD_LENGTH.min} characters.`,
  });
