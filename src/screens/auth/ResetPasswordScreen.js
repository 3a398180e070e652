import { resetPasswordSchema } from '@qistwar/core/schemas/auth.js';
import { Button } from '../../components/Button.js';
import { EmailField } from '../../components/form/EmailField.js';
import { PasswordField } from '../../components/form/PasswordField.js';
import { SubmitButton } from '../../components/form/SubmitButton.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { resetPassword } from '../../stores/sessionActions.js';
import { AuthPage } from './AuthPage.js';
import { CodeField } from './CodeField.js';

export function ResetPasswordScreen({ navigation, route }) {
  const form = useSchemaForm({
    schema: resetPasswordSchema,
    defaultValues: { email: route.params?.email ?? '', code: '', password: '' },
    onSubmit: resetPassword,
  });

  return (
    <AuthPage
      title="Check your email"
      message="If this address has an account, we have sent it a code. Look in spam too."
    >
      <EmailField form={form} name="email" label="Email" autoComplete="username" nextField="code" />
      <CodeField form={form} label="Reset code" nextField="password" />
      <PasswordField form={form} name="password" label="New password" isNew />
      <SubmitButton form={form} title="Set new password" className="mt-2" />
      <Button
        variant="ghost"
        title="Get a new code"
        onPress={() => navigation.popTo('ForgotPassword')}
      />
    </AuthPage>
  );
}
