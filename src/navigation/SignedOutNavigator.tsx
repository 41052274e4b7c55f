import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { LegalScreen } from '@/screens/LegalScreen/LegalScreen';
import { SignInScreen } from '@/screens/SignInScreen/SignInScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen/WelcomeScreen';

import type { RootParams } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RootParams>();

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
    </Stack.Navigator>
  );
}
