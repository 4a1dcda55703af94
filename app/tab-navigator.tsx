import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen/screen';
import { useTabOptions } from '@/components/ui/tab-bar/use-tab-options.hook';
import { toNavigationTheme } from '@/constants/library-themes';
import { useAppTheme } from '@/hooks/use-app-theme.hook';
import type { TabParams } from '@/src/config/tabs';
import { AboutScreen } from '@/src/features/about';
import { InputsScreen } from '@/src/features/inputs';
import { MessagesScreen } from '@/src/features/messages';
import { PlatformsScreen } from '@/src/features/platforms';
import { ScriptsScreen } from '@/src/features/scripts';
import { WorkflowScreen } from '@/src/features/workflow';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const theme = toNavigationTheme(useAppTheme());
  const tab = useTabOptions();
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator screenLayout={({ children }) => <Screen>{children}</Screen>}>
        <Tabs.Screen name="Messages" component={MessagesScreen} options={tab('chatbubbles')} />
        <Tabs.Screen name="Platforms" component={PlatformsScreen} options={tab('albums')} />
        <Tabs.Screen name="Inputs" component={InputsScreen} options={tab('create')} />
        <Tabs.Screen name="Scripts" component={ScriptsScreen} options={tab('document-text')} />
        <Tabs.Screen name="Workflow" component={WorkflowScreen} options={tab('list')} />
        <Tabs.Screen name="About" component={AboutScreen} options={tab('information-circle')} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
