import { signInSchema } from '@qistwar/core/schemas/auth.js';
import { Button } from '../../components/Button.js';
import { EmailField } from '../../components/form/EmailField.js';
import { PasswordField } from '../../components/form/PasswordField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { signIn } from '../../stores/sessionActions.js';
import { AuthPage } from './AuthPage.js';
import { SubmitButton } from './SubmitButton.js';

export function SignInScreen({ navigation }) {
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  return (
    <AuthPage title="Welcome back" message="Sign in to open your shop's accounts.">
      <EmailField
        form={form}
        name="email"
        label="Email"
        autoComplete="username"
        nextField="password"
      />
      <PasswordField form={form} name="password" label="Password" />
      <SubmitButton form={form} title="Sign in" />
      <Button
        variant="ghost"
        title="Forgot password?"
        onPress={() => navigation.navigate('ForgotPassword')}
      />
      <Button
        variant="tint"
        title="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthPage>
  );
}
