import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, autoFocus, onChangeText }: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      icon="close"
      variant="plain"
      accessibilityLabel="Clear search"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="search-outline" tone="secondary" />}
      trailing={value !== '' && clearButton}
    />
  );
}
