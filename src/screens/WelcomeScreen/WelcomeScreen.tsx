import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { KeptCopiesGroup } from '@/components/account/KeptCopiesGroup';
import { useContinueAsGuest } from '@/components/account/useContinueAsGuest';
import { Button, Screen, ScreenFooter, ScreenScrollView, Typography } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/routes';
import { radii, spacing } from '@/theme';

import { DayPreview } from './DayPreview';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const continueAsGuest = useContinueAsGuest();
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <Image source={require('../../../assets/icon.png')} style={styles.logo} />
            <Typography variant="heading" tone="accent">
              Tidebox
            </Typography>
          </View>
          <Typography variant="display" role="heading">
            Plan a day you’ll actually follow
          </Typography>
          <Typography tone="secondary">Plan in minutes, then do one thing at a time.</Typography>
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
  introduction: { gap: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  logo: { width: 44, height: 44, borderRadius: radii.sm },
  accountActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  accountAction: { flexGrow: 1 },
});
