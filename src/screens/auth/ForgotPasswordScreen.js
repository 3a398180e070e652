import { forgotPasswordSchema } from '@qistwar/core/schemas/auth.js';
import { Button } from '../../components/Button.js';
import { EmailField } from '../../components/form/EmailField.js';
import { SubmitButton } from '../../components/form/SubmitButton.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { requestApi } from '../../services/api.js';
import { AuthPage } from './AuthPage.js';

export function ForgotPasswordScreen({ navigation }) {
  const form = useSchemaForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestApi({ method: 'post', path: '/auth/forgot-password', body: { email } });
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <AuthPage title="Forgot your password?" message="We will email you a code to reset it.">
      <EmailField form={form} name="email" label="Email" />
      <SubmitButton form={form} title="Send code" className="mt-2" />
      <Button
        variant="tint"
        title="I already have a code"
        onPress={() => navigation.navigate('ResetPassword')}
      />
      <Button variant="ghost" title="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
    </AuthPage>
  );
}
