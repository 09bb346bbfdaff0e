import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  /** `spotId` opens that spot's detail. */
  Map: { spotId?: string } | undefined;
  Saved: undefined;
  Preferences: undefined;
  About: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Picking a result sets the trip's destination, or saves the address. */
  Search: { purpose: 'trip' | 'save' };
  Guidance: undefined;
  GuidancePreferences: undefined;
  Summary: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
