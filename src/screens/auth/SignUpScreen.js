import { signUpSchema } from '@qistwar/core/schemas/auth.js';
import { Button } from '../../components/Button.js';
import { SubmitButton } from '../../components/form/SubmitButton.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { openPrivacyPolicy } from '../../components/shell/openPrivacyPolicy.js';
import { signUp } from '../../stores/sessionActions.js';
import { AuthPage } from './AuthPage.js';
import { CredentialFields } from './CredentialFields.js';

export function SignUpScreen({ navigation }) {
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { name: '', email: '', password: '' },
    onSubmit: signUp,
  });

  return (
    <AuthPage title="Create your account" message="Then start a business or join one.">
      <TextField
        form={form}
        name="name"
        label="Your name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        nextField="email"
      />
      <CredentialFields form={form} isNew />
      <SubmitButton form={form} title="Create account" className="mt-2" />
      <Button
        variant="tint"
        title="I already have an account"
        onPress={() => navigation.popTo('SignIn')}
      />
      <Button variant="ghost" size="small" title="Privacy policy" onPress={openPrivacyPolicy} />
    </AuthPage>
  );
}
