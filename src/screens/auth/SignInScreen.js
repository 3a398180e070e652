import { signInSchema } from '@qistwar/core/schemas/auth.js';
import { Button } from '../../components/Button.js';
import { SubmitButton } from '../../components/form/SubmitButton.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { signIn } from '../../stores/sessionActions.js';
import { AuthPage } from './AuthPage.js';
import { CredentialFields } from './CredentialFields.js';

export function SignInScreen({ navigation }) {
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  return (
    <AuthPage title="Welcome back" message="Sign in to open your shop's accounts.">
      <CredentialFields form={form} />
      <SubmitButton form={form} title="Sign in" className="mt-2" />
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
