import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';

export function SearchButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      accessibilityLabel="Search tasks"
      onPress={() => navigation.navigate('Search')}
    />
  );
}
