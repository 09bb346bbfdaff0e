import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { FONT_FAMILY, SPACING, TOUCH_TARGET } from '@/constants/design';
import { AboutPage } from '@/features/about/pages/about-page';
import { useProximityAlerts } from '@/features/alerts/hooks/use-proximity-alerts';
import { useTrackAppOpened } from '@/features/analytics/hooks/use-track-app-opened';
import { SavedPage } from '@/features/destinations/pages/saved-page';
import { useLocationTracking } from '@/features/location/hooks/use-location-tracking';
import { MapPage } from '@/features/map/pages/map-page';
import { PreferencesPage } from '@/features/preferences/pages/preferences-page';
import { useTheme } from '@/hooks/use-theme';

import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Map: 'map',
  Saved: 'star',
  Preferences: 'options',
  About: 'information-circle',
} as const;

/** Stays mounted under every screen after onboarding, so it also hosts the app-wide hooks. */
export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useLocationTracking();
  useProximityAlerts();
  useTrackAppOpened();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={24}
            color={focused ? 'accentText' : 'textSecondary'}
          />
        ),
        tabBarInactiveTintColor: colors.textSecondary,
        // As in the platforms' own tab bars, labels keep their size under large text.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TOUCH_TARGET.driving + insets.bottom, paddingTop: SPACING.xxs / 2 },
      })}
    >
      <Tab.Screen name="Map" component={MapPage} />
      <Tab.Screen name="Saved" component={SavedPage} />
      <Tab.Screen name="Preferences" component={PreferencesPage} />
      <Tab.Screen name="About" component={AboutPage} />
    </Tab.Navigator>
  );
}
