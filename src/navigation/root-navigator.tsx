import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { SearchPage } from '@/features/destinations/pages/search-page';
import { GuidancePage } from '@/features/guidance/pages/guidance-page';
import { SummaryPage } from '@/features/guidance/pages/summary-page';
import { OnboardingPage } from '@/features/onboarding/pages/onboarding-page';
import { PreferencesPage } from '@/features/preferences/pages/preferences-page';
import { usePreferencesStore } from '@/features/preferences/store';
import { useTheme } from '@/hooks/use-theme';

import { TabNavigator } from './tab-navigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** These screens end through their own buttons, never through an accidental swipe. */
const FULL_SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

export function RootNavigator() {
  const isOnboarded = usePreferencesStore((state) => state.preferences !== null);
  const isMotionReduced = useReducedMotion();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
    },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {isOnboarded ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Search" component={SearchPage} options={{ animation: 'fade' }} />
            <Stack.Screen name="Guidance" component={GuidancePage} options={FULL_SCREEN_OPTIONS} />
            <Stack.Screen name="GuidancePreferences" component={PreferencesPage} />
            <Stack.Screen name="Summary" component={SummaryPage} options={FULL_SCREEN_OPTIONS} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingPage} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
