import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { palette } from '@/constants/palette';
import { shellWording } from '@/constants/shellWording';
import { useAccount } from '@/stores/session';
import { lazyScreen } from './lazyScreen';
import { tabsFor } from './registry';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

export function RoleTabs(): ReactElement {
  const tabs = tabsFor(useAccount().role);
  const { bottom } = useSafeAreaInsets();
  // A role's tabs never change while it is mounted, so these hooks keep their order.
  const badges = tabs.map((tab) => tab.useBadge?.() || undefined);

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.goldInk,
        tabBarInactiveTintColor: palette.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: true,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {tabs.map((tab, index) => {
        const { name, title, icon } = tab;
        const badge = badges[index];
        return (
          <Tabs.Screen
            key={name}
            name={name}
            component={lazyScreen(tab)}
            options={{
              title,
              tabBarBadge: badge,
              tabBarAccessibilityLabel: badge ? shellWording.tabWithBadge(title, badge) : title,
              tabBarIcon: ({ color }) => <Icon name={icon} size={22} colour={color} />,
            }}
          />
        );
      })}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopColor: palette.hairline },
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 16, fontWeight: '600' },
  badge: { backgroundColor: palette.gold, color: palette.navy, fontWeight: '700', fontSize: 11 },
});
