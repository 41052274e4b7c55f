import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

import { useDeviceValue } from '@/hooks/store/useLocalValue';
import type { LocalValue } from '@/storage/values/LocalValueStore';
import { darkColors, lightColors, type Colors } from '@/theme';

const appearanceSchema = z.enum(['system', 'light', 'dark']);

export type Appearance = z.infer<typeof appearanceSchema>;

export const appearanceValue: LocalValue<Appearance> = {
  key: 'appearance',
  schema: appearanceSchema,
  defaultValue: 'system',
};

const ColorsContext = createContext<Colors>(lightColors);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [appearance] = useDeviceValue(appearanceValue);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ColorsContext value={scheme === 'dark' ? darkColors : lightColors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}

export function useIsDarkScheme(): boolean {
  return useColors() === darkColors;
}
