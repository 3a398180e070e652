import { MIN_PASSWORD_LENGTH } from '@qistwar/core/schemas/auth.js';
import { useState } from 'react';
import { IconButton } from '../IconButton.js';
import { TextField } from './TextField.js';

/** `isNew` tells password managers to suggest a password instead of filling one in. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
