import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import './global.css';
import { useHasOverlay } from './src/components/Dialog';
import { showToast, Toasts } from './src/components/Toasts';
import { TouchGuard } from './src/components/touchGuard';
import { PromptHost } from './src/hooks/usePrompts';
import { ServicesContext } from './src/hooks/useServices';
import { RootStack } from './src/navigation/RootStack';
import type { Ports } from './src/ports';
import { DamagedDatabaseError } from './src/ports/records';
import { ScreenOnForJobs } from './src/screens/jobs/ScreenOnForJobs';
import { PreviewSound } from './src/screens/library/PreviewSound';
import { LaunchFailure } from './src/screens/recovery/LaunchFailure';
import { startServices, type Services } from './src/services';
import { colors } from './src/theme';

/** Listing a large library's files would slow the first screen. */
const CHECK_FILES_AFTER_MS = 1500;

interface Launch {
  started?: boolean;
  services?: Services;
  failure?: unknown;
}

const ScreenToasts = () => !useHasOverlay() && <Toasts takesOver />;

/** `Extra` is drawn over the screens, with the services at hand. */
export function createApp(ports: Ports, Extra?: ComponentType): ComponentType {
  // Outside React, because Android can destroy and rebuild the screen while a class plays.
  const useLaunch = create<Launch>(() => ({}));

  async function launch(first?: () => Promise<void>) {
    if (useLaunch.getState().started) return;
    useLaunch.setState({ started: true }, true);
    try {
      await first?.();
      const services = await startServices(ports, showToast);
      useLaunch.setState({ services });
      const { db, library, recovery, analysis } = services;
      const wait = db.tables.getState().tracks.size > 0 ? CHECK_FILES_AFTER_MS : 0;
      setTimeout(() => library.checkAllFiles().then(analysis.start).then(recovery.check), wait);
      recovery.keepSpareBackup();
    } catch (failure) {
      useLaunch.setState({ failure }, true);
    }
  }

  return function App() {
    const { services, failure } = useLaunch();
    useEffect(() => void launch(), []);
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <TouchGuard>
            {services && (
              <ServicesContext value={services}>
                <RootStack />
                <ScreenOnForJobs />
                <PreviewSound />
                {Extra && <Extra />}
              </ServicesContext>
            )}
            {failure !== undefined && (
              <LaunchFailure
                error={failure}
                onRetry={() => launch()}
                onRebuild={
                  failure instanceof DamagedDatabaseError ? () => launch(failure.setAside) : undefined
                }
              />
            )}
            {ports.PdfHost && <ports.PdfHost />}
            <PromptHost />
            <ScreenToasts />
          </TouchGuard>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
