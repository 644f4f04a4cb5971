import { type BottomTabBarButtonProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { withdrawQuestion } from '@/components/ui/confirm';
import { Icon } from '@/components/ui/Icon';
import { Inert } from '@/components/ui/Inert';
import { isSecondTap } from '@/components/ui/secondTap';
import { palette } from '@/constants/palette';
import { shellWording } from '@/constants/shellWording';
import { useAccount } from '@/stores/session';
import { lazyScreen } from './lazyScreen';
import { tabsFor } from './registry';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

/** In a browser the other tabs lie under the one in view, where a keyboard would still reach them. */
function TabScene({ children }: PropsWithChildren): ReactElement {
  return (
    <Inert when={!useIsFocused()} style={styles.scene}>
      {children}
    </Inert>
  );
}

function TabButton({ onPress, ...rest }: BottomTabBarButtonProps): ReactElement {
  return <PlatformPressable {...rest} onPress={(event) => !isSecondTap(event) && onPress?.(event)} />;
}

export function RoleTabs(): ReactElement {
  const tabs = tabsFor(useAccount().role);
  const { bottom } = useSafeAreaInsets();
  // A role's tabs never change while it is mounted, so these hooks keep their order.
  const badges = tabs.map((tab) => tab.useBadge?.() || undefined);

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenListeners={{ blur: withdrawQuestion }}
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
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
  scene: { flex: 1 },
  bar: { borderTopColor: palette.hairline },
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 16, fontWeight: '600' },
  badge: { backgroundColor: palette.gold, color: palette.navy, fontWeight: '700', fontSize: 11 },
});
