import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useDefaultPlanDate } from '@/screens/PlanScreen/useDefaultPlanDate';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

const BUTTON_SIZE = 56;

interface AddButtonProps {
  /** The selected tab. */
  route: { name: string; params?: { date?: LocalDate } } | undefined;
}

/** Opens Capture for the day that the selected tab shows. */
export function AddButton({ route }: AddButtonProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const isPlanShown = useIsFocused() && route?.name === 'Plan';
  const defaultPlanDate = useDefaultPlanDate(useToday(), isPlanShown);
  const date = route?.params?.date ?? (isPlanShown ? defaultPlanDate : undefined);
  return (
    <View style={styles.shadow}>
      <IconButton
        icon="add"
        variant="solid"
        size={isNarrow ? MIN_TOUCH_SIZE : BUTTON_SIZE}
        accessibilityLabel="Quick capture"
        onPress={() => navigation.navigate('Capture', { date })}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  shadow: { borderRadius: radii.pill, boxShadow: `0 6px 18px ${colors.shadow}` },
}));
