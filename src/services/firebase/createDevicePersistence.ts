import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

declare module 'firebase/auth' {
  // The React Native build exports it, but the package's default typings omit it.
  function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export function createDevicePersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
