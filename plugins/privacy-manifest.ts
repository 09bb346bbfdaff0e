import type { ExpoConfig } from 'expo/config';

function declareAnonymousData(dataType: string, purpose: string) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  };
}

function declareApiUse(category: string, reasonCodes: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasonCodes,
  };
}

/** The Google Maps SDK ships a manifest of its own, which Xcode merges with this one. */
export const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [
    declareAnonymousData('PreciseLocation', 'AppFunctionality'),
    declareAnonymousData('ProductInteraction', 'Analytics'),
  ],
  // Apple does not always read the manifests of static pods, so their reasons are repeated here.
  NSPrivacyAccessedAPITypes: [
    declareApiUse('DiskSpace', ['85F4.1', 'E174.1']),
    declareApiUse('FileTimestamp', ['0A2A.1', '3B52.1', 'C617.1']),
    declareApiUse('SystemBootTime', ['35F9.1']),
    declareApiUse('UserDefaults', ['CA92.1']),
  ],
};
