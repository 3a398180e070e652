import { EmailField } from '../../components/form/EmailField.js';
import { PasswordField } from '../../components/form/PasswordField.js';

/** The `email` and `password` of a login, marked so that password managers pair them. */
export function CredentialFields({ form, isNew = false }) {
  return (
    <>
      <EmailField
        form={form}
        name="email"
        label="Email"
        autoComplete="username"
        nextField="password"
      />
      <PasswordField form={form} name="password" label="Password" isNew={isNew} />
    </>
  );
}
