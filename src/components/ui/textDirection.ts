import { isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { I18nManager, Platform, type TextStyle } from 'react-native';

import { isRightToLeft } from '@/domain/text/isRightToLeft';

function findFirstLetter(content: ReactNode): string | undefined {
  if (typeof content === 'string') return /\p{L}/u.exec(content)?.[0];
  if (isValidElement<PropsWithChildren>(content)) return findFirstLetter(content.props.children);
  if (Array.isArray(content)) return content.map(findFirstLetter).find(Boolean);
  return undefined;
}

/** React Native aligns a Text by the app's layout direction. This aligns it by the first letter of `content`. */
export function getTextDirectionStyle(content: ReactNode): TextStyle | undefined {
  if (!isRightToLeft(findFirstLetter(content) ?? '')) return undefined;
  // Both platforms swap 'left' and 'right' in a right-to-left layout.
  return { writingDirection: 'rtl', textAlign: I18nManager.isRTL ? 'left' : 'right' };
}

/** Android's input already aligns each paragraph by its first letter, and `textAlign` would override that. */
export function getInputDirectionStyle(text: string | undefined): TextStyle | undefined {
  return Platform.OS === 'android' ? undefined : getTextDirectionStyle(text);
}
