import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/hooks/use-app-theme.hook';
import { useIsNarrow } from '@/hooks/use-screen-size.hook';
import { Icon, type IconName } from '../icon/icon';
import { useStyles } from './tab-bar.styles';

type WithOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export function useTabOptions(): (icon: WithOutline<IconName>) => BottomTabNavigationOptions {
  const styles = useStyles();
  const { colors, size } = useAppTheme();
  const isNarrow = useIsNarrow();
  const { bottom } = useSafeAreaInsets();

  return (icon) => ({
    headerShown: false,
    tabBarStyle: { height: size.tabBar + bottom },
    tabBarInactiveTintColor: colors.quiet,
    tabBarLabelPosition: 'below-icon',
    // Six labels cannot grow and stay whole.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: [styles.label, isNarrow && styles.narrowLabel],
    tabBarIcon: ({ focused }) =>
      focused ? <Icon name={icon} /> : <Icon name={`${icon}-outline`} color="quiet" />,
  });
}
