import { useState, type ComponentProps, type ReactElement } from 'react';

import { IconButton, TextField } from '@/components/ui';

export function PasswordField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          variant="plain"
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
