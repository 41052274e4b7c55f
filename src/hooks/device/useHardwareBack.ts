import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the calling screen is focused and `onBack` is given. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const isEnabled = onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    // Not `useIsFocused`, which would re-render the caller on each change of screen.
    if (!navigation.isFocused()) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
