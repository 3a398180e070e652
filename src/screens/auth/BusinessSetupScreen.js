import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { View } from '../../components/View';
import { signOut } from '../../stores/sessionActions.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { AuthPage } from './AuthPage.js';
import { CreateBusinessForm, JoinBusinessForm } from './BusinessForms.js';
import { DeleteLoginDialog } from './DeleteLoginDialog.js';

const MODES = [
  { value: 'create', label: 'New business' },
  { value: 'join', label: 'Join with code' },
];

export function BusinessSetupScreen() {
  const email = useSessionStore((session) => session.user?.email);
  const [mode, setMode] = useState('create');
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <AuthPage title="Set up your business" message={`Signed in as ${email}`}>
      <SegmentedControl label="Business" options={MODES} value={mode} onChange={setMode} />
      {mode === 'create' ? <CreateBusinessForm /> : <JoinBusinessForm />}
      <View className="flex-row flex-wrap justify-between">
        <Button variant="ghost" size="small" title="Sign out" onPress={signOut} />
        <Button
          variant="ghost"
          size="small"
          title="Delete my account"
          onPress={() => setIsDeleteOpen(true)}
        />
      </View>
      {isDeleteOpen && <DeleteLoginDialog onClose={() => setIsDeleteOpen(false)} />}
    </AuthPage>
  );
}
