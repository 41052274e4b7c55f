import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, type StyleProp, type TextStyle } from 'react-native';

import { Typography } from './Typography';

export function FieldError({
  message,
  style,
}: {
  message: string;
  style?: StyleProp<TextStyle>;
}): ReactElement {
  // VoiceOver does not announce the alert role.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Typography variant="caption" tone="danger" role="alert" style={style}>
      {message}
    </Typography>
  );
}
