import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii } from '@/theme';

import { Banner } from './Banner';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface OfferBannerProps {
  icon: IconName;
  message: string;
  action: { label: string; onPress: () => void };
  dismissLabel: string;
  onDismiss: () => void;
}

/** A banner that the user can accept or dismiss. */
export function OfferBanner({ dismissLabel, onDismiss, ...bannerProps }: OfferBannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.offer}>
      <View style={styles.banner}>
        <Banner {...bannerProps} tone="accent" />
      </View>
      <IconButton icon="close" variant="plain" accessibilityLabel={dismissLabel} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.accent.tint,
  },
  banner: { flex: 1 },
}));
