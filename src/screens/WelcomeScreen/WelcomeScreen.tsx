import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { KeptCopiesGroup } from '@/components/account/KeptCopiesGroup';
import { useContinueAsGuest } from '@/components/account/useContinueAsGuest';
import { Button, Screen, ScreenFooter, ScreenScrollView, Typography } from '@/components/ui';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import type { RootScreenProps } from '@/navigation/routes';
import { radii, spacing } from '@/theme';

import { DayPreview } from './DayPreview';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const continueAsGuest = useContinueAsGuest();
  const isShortWindow = useIsShortWindow();
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={isShortWindow ? styles.shortContent : styles.content}>
        <View style={styles.introduction}>
          <View style={[styles.brand, isShortWindow && styles.shortBrand]}>
            <Image
              source={require('../../../assets/icon.png')}
              style={[styles.logo, isShortWindow && styles.shortLogo]}
            />
            <Typography variant="heading" tone="accent">
              Tidebox
            </Typography>
          </View>
          <Typography variant={isShortWindow ? 'title' : 'display'} role="heading">
            Plan a day you’ll actually follow
          </Typography>
          {!isShortWindow && (
            <Typography tone="secondary">Plan in minutes, then do one thing at a time.</Typography>
          )}
        </View>
        <KeptCopiesGroup />
        <DayPreview />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Continue without account" onPress={continueAsGuest} />
        <View style={styles.accountActions}>
          <Button
            label="Sign in"
            variant="tinted"
            style={styles.accountAction}
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
          <Button
            label="Create account"
            variant="tinted"
            style={styles.accountAction}
            onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.lg },
  shortContent: { justifyContent: 'center', gap: spacing.md },
  introduction: { gap: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  shortBrand: { gap: spacing.sm, marginBottom: 0 },
  logo: { width: 44, height: 44, borderRadius: radii.sm },
  shortLogo: { width: 32, height: 32, borderRadius: spacing.sm },
  accountActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  accountAction: { flexGrow: 1 },
});
