import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PasswordField } from '@/components/account/PasswordField';
import { useContinueAsGuest } from '@/components/account/useContinueAsGuest';
import {
  Banner,
  Button,
  Card,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
  TextField,
  Typography,
} from '@/components/ui';
import { useAccountState, useUser } from '@/context/AccountContext';
import { addEmailBreakPoints } from '@/domain/text/addEmailBreakPoints';
import { useIsShortForText } from '@/hooks/layout/useIsShortForText';
import type { RootScreenProps } from '@/navigation/routes';
import type { Credentials } from '@/services/auth/Auth';
import { spacing } from '@/theme';

import { credentialsSchemas, MIN_PASSWORD_LENGTH, type SignInMode } from './credentialsSchemas';
import { getSubmissionErrorMessage } from './getSubmissionErrorMessage';
import { useSubmitCredentials } from './useSubmitCredentials';

const TEXTS_BY_MODE = {
  signIn: {
    title: 'Sign in',
    message: 'Pick up your plans on any phone.',
    submitLabel: 'Sign in',
  },
  signUp: {
    title: 'Create your account',
    message: 'Back up your plans and have them on every phone you use.',
    submitLabel: 'Create account',
  },
  resetPassword: {
    title: 'Reset your password',
    message: 'We’ll email you a link to choose a new one.',
    submitLabel: 'Send reset link',
  },
};

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const isSignedOut = useAccountState().status === 'signedOut';
  const user = useUser();
  const isGuest = !isSignedOut && user === null;
  const continueAsGuest = useContinueAsGuest();
  const isShortForText = useIsShortForText();
  const [mode, setMode] = useState<SignInMode>(route.params?.mode ?? 'signIn');
  const submission = useSubmitCredentials(mode);
  const form = useForm<Credentials>({
    resolver: zodResolver(credentialsSchemas[mode]),
    defaultValues: { email: user?.email ?? '', password: '' },
  });
  const { title, message, submitLabel } = TEXTS_BY_MODE[mode];
  const isReset = mode === 'resetPassword';
  // The introduction would push the password field out of view.
  const hasIntroduction = isReset || !isShortForText;

  function submitForm(): void {
    if (!submission.isPending) void form.handleSubmit((credentials) => submission.mutate(credentials))();
  }

  function switchMode(nextMode: SignInMode): void {
    setMode(nextMode);
    form.clearErrors();
    submission.reset();
  }

  return (
    <Screen>
      <StackHeader title={hasIntroduction ? '' : title} />
      <ScreenScrollView>
        {hasIntroduction && (
          <View style={styles.introduction}>
            <Typography variant="display" role="heading">
              {title}
            </Typography>
            <Typography tone="secondary">{message}</Typography>
          </View>
        )}
        {submission.error && (
          <Banner
            icon="alert-circle"
            tone="danger"
            message={getSubmissionErrorMessage(submission.error, mode)}
          />
        )}
        {isReset && submission.isSuccess && (
          <Banner
            icon="mail"
            tone="accent"
            message={`If ${addEmailBreakPoints(submission.variables.email)} has an account, a reset link is on its way.`}
          />
        )}
        <Card style={styles.fields}>
          <Controller
            control={form.control}
            name="email"
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label="Email"
                value={field.value}
                error={fieldState.error?.message}
                inputMode="email"
                autoComplete="email"
                // iOS pairs a saved password only with a username field.
                textContentType="username"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint={isReset ? 'send' : 'next'}
                submitBehavior="submit"
                onChangeText={field.onChange}
                onSubmitEditing={isReset ? submitForm : () => form.setFocus('password')}
              />
            )}
          />
          {!isReset && (
            <Controller
              control={form.control}
              name="password"
              render={({ field, fieldState }) => (
                <PasswordField
                  ref={field.ref}
                  value={field.value}
                  error={fieldState.error?.message}
                  placeholder={mode === 'signUp' ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
                  autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
                  enterKeyHint="go"
                  onChangeText={field.onChange}
                  onSubmitEditing={submitForm}
                />
              )}
            />
          )}
        </Card>
        {isGuest && !isReset && (
          <Banner
            icon="swap-horizontal"
            tone="accent"
            message="What you’ve saved on this phone moves into your account."
          />
        )}
        {user && !isReset && !submission.isPending && !submission.isSuccess && (
          <Banner
            icon="information-circle"
            tone="accent"
            message="A deleted account can’t sign in again. Signing in to another one can remove this phone’s copy, so export it first."
          />
        )}
        <View>
          {mode === 'signIn' && (
            <Button
              label="Forgot password?"
              variant="text"
              size="small"
              onPress={() => switchMode('resetPassword')}
            />
          )}
          {mode === 'signIn' && user === null && (
            <Button
              label="New here? Create an account"
              variant="text"
              size="small"
              onPress={() => switchMode('signUp')}
            />
          )}
          {mode !== 'signIn' && (
            <Button
              label={isReset ? 'Back to sign in' : 'I already have an account'}
              variant="text"
              size="small"
              onPress={() => switchMode('signIn')}
            />
          )}
          {mode === 'signUp' && (
            <Button
              label="How your data is used"
              variant="text"
              size="small"
              onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
            />
          )}
          {isSignedOut && submission.isError && (
            <Button label="Continue without account" variant="text" size="small" onPress={continueAsGuest} />
          )}
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={submitLabel} isLoading={submission.isPending} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  fields: { gap: spacing.lg },
});
