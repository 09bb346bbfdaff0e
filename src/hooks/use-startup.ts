import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFontsAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { createApi } from '@/api/client';
import { FONT_FAMILY } from '@/constants/design';
import { createDatabase } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';
import { loadCachedFeed } from '@/features/feed/repository';
import { useFeedStore } from '@/features/feed/store';
import { loadPreferences } from '@/features/preferences/repository';
import { usePreferencesStore } from '@/features/preferences/store';
import type { Services } from '@/services/types';

import type { Dependencies } from './use-dependencies';

void SplashScreen.preventAutoHideAsync();

async function initializeApp(services: Services): Promise<Dependencies> {
  await loadFontsAsync({
    [FONT_FAMILY.regular]: Inter_400Regular,
    [FONT_FAMILY.medium]: Inter_500Medium,
    [FONT_FAMILY.semiBold]: Inter_600SemiBold,
    ...Ionicons.font,
  });

  const database = createDatabase(await services.openDatabase());
  await migrateDatabase(database);
  usePreferencesStore.setState({ preferences: await loadPreferences(database) });
  // A corrupt cache counts as empty: the first poll fetches a full feed and overwrites it.
  const feed = await loadCachedFeed(database).catch(() => null);
  useFeedStore.setState({ feed, pollCursor: undefined });

  return { services, database, api: createApi(services) };
}

interface Startup {
  dependencies: Dependencies | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/** Loads fonts and stored data behind the splash screen. */
export function useStartup(services: Services): Startup {
  const { data, isFetched, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => initializeApp(services),
    // Outlives a render error, whose retry must not open the database a second time.
    staleTime: Infinity,
    gcTime: Infinity,
  });

  useEffect(() => {
    if (isFetched) SplashScreen.hide();
  }, [isFetched]);

  return { dependencies: data, hasFailed: isFetched && !data, retry: () => void refetch() };
}
