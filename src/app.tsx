import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorScreen } from '@/components/error-screen';
import { ToastHost } from '@/components/toast';
import { useLanguageSync } from '@/features/preferences/hooks/use-language-sync';
import { useThemeSync } from '@/features/preferences/hooks/use-theme-sync';
import { DependenciesContext } from '@/hooks/use-dependencies';
import { useDeviceStateSync } from '@/hooks/use-device-state';
import { useStartup } from '@/hooks/use-startup';
import { RootNavigator } from '@/navigation/root-navigator';
import type { Services } from '@/services/types';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Each caller decides what to do offline or after a failure. Query keys can hold a position
      // or a search, so nothing stays in memory once its screen has gone.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  useDeviceStateSync(services);
  useThemeSync(services);
  useLanguageSync();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary
            fallbackRender={({ resetErrorBoundary }) => (
              <ErrorScreen cause="renderError" onRetry={() => resetErrorBoundary()} />
            )}
          >
            <AppContent services={services} />
          </ErrorBoundary>
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ services }: { services: Services }) {
  const { dependencies, hasFailed, retry } = useStartup(services);

  if (hasFailed) return <ErrorScreen cause="startupError" onRetry={retry} />;
  if (!dependencies) return null;
  return (
    <DependenciesContext value={dependencies}>
      <RootNavigator />
    </DependenciesContext>
  );
}
