import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumnBig from 'lucide-react-native/icons/chart-column-big';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';
import { createStyles, useColors } from '@/theme/useColors';

const TAB_BAR_HEIGHT = 64;

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, focused }) => (
      <Icon color={color} fill={color} fillOpacity={focused ? 0.22 : 0} size={26} />
    ),
  };
}

export function TabNavigator() {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.textMuted,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        }}
      >
        <Tabs.Screen name="index" options={createTabOptions('Home', House)} />
        <Tabs.Screen name="stats" options={createTabOptions('Stats', ChartColumnBig)} />
        <Tabs.Screen name="leaderboard" options={createTabOptions('Leaderboard', Trophy)} />
        <Tabs.Screen name="profile" options={createTabOptions('Profile', UserRound)} />
      </Tabs>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  tabBar: {
    paddingTop: spacing.xxs,
    borderTopWidth: 0,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  // "Leaderboard" is wider than a tab's padded content box on a 320-point screen.
  label: { ...typography.caption, minWidth: 80 },
}));
