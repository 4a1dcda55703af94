import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen/screen';
import { useTabOptions } from '@/components/ui/tab-bar/use-tab-options.hook';
import { toNavigationTheme } from '@/constants/library-themes';
import { useAppTheme } from '@/hooks/use-app-theme.hook';
import type { TabParams } from '@/src/config/tabs';
import { MessagesScreen } from '@/src/features/messages';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const theme = toNavigationTheme(useAppTheme());
  const tab = useTabOptions();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator screenLayout={({ children }) => <Screen>{children}</Screen>}>
        <Tabs.Screen name="Messages" component={MessagesScreen} options={tab('chatbubbles')} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
