import * as v from 'valibot';
import { DELETION_SCOPES } from '../deletion.js';
import { removeSeparators } from '../digits.js';
import { createParsedField, createTextField } from './fields.js';

export const MIN_PASSWORD_LENGTH = 8;
/** The length of invite codes and password reset codes. */
export const CODE_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const MAX_TOKEN_LENGTH = 1000;
const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`);
const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export const emailField = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  // RFC 5322 allows a domain without a dot, which here is always a typing mistake.
  v.regex(/\.[^.@]{2,}$/, EMAIL_MESSAGE),
);

function createPasswordField(minLength, tooShortMessage) {
  return v.pipe(
    v.string(tooShortMessage),
    v.minLength(minLength, tooShortMessage),
    v.maxLength(
      MAX_PASSWORD_LENGTH,
      `Keep the password to ${MAX_PASSWORD_LENGTH} characters or fewer.`,
    ),
  );
}

/** `label` completes the sentence "Enter the 8 letters and digits of …". */
export function createCodeField(label) {
  const parseCode = (text) => {
    const code = removeSeparators(text).toUpperCase();
    return CODE_PATTERN.test(code) ? code : null;
  };
  return createParsedField(parseCode, `Enter the ${CODE_LENGTH} letters and digits of ${label}.`);
}

const currentPasswordField = createPasswordField(1, 'Enter your password.');
const newPasswordField = createPasswordField(
  MIN_PASSWORD_LENGTH,
  `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
);
const userNameField = createTextField('your name', 100);

export const signUpSchema = v.object({
  name: userNameField,
  email: emailField,
  password: newPasswordField,
});

export const signInSchema = v.object({ email: emailField, password: currentPasswordField });

export const refreshTokenSchema = v.object({
  refreshToken: createTextField('the refresh token', MAX_TOKEN_LENGTH),
});

export const forgotPasswordSchema = v.object({ email: emailField });

export const resetPasswordSchema = v.object({
  email: emailField,
  code: createCodeField('the code in the email'),
  password: newPasswordField,
});

export const updateProfileSchema = v.object({ name: userNameField });

export const changePasswordSchema = v.object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
});

export const deleteRequestSchema = v.object({
  password: currentPasswordField,
  // What the user was told would be deleted. With it, a repeated request cannot delete more.
  scope: v.optional(v.picklist(DELETION_SCOPES, 'Choose what to delete.')),
});
