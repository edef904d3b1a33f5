import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppColumn } from './src/components/shell/AppColumn';
import { CrashGuard } from './src/components/shell/CrashGuard';
import { Overlays } from './src/components/shell/Overlays';
import './src/i18n/setup';
import { Entrance } from './src/navigation/Entrance';
import { queryClient } from './src/queries/queryClient';
import { launch } from './src/session/launch';

export default function App(): ReactNode {
  useEffect(launch, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        <AppColumn>
          <CrashGuard>
            <Entrance />
            <Overlays />
          </CrashGuard>
        </AppColumn>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
