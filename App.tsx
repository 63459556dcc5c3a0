import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import './global.css';
import { Button } from './src/components/Button';
import { useHasOverlay } from './src/components/Dialog';
import { EmptyState } from './src/components/EmptyState';
import { showToast, Toasts } from './src/components/Toasts';
import { TouchGuard } from './src/components/touchGuard';
import { PromptHost } from './src/hooks/usePrompts';
import { ServicesContext } from './src/hooks/useServices';
import { RootStack } from './src/navigation/RootStack';
import type { Ports } from './src/ports';
import { ScreenOnForJobs } from './src/screens/jobs/ScreenOnForJobs';
import { PreviewSound } from './src/screens/library/PreviewSound';
import { startServices, type Services } from './src/services';
import { colors } from './src/theme';
import { messageOf } from './src/utils/errors';

/** Listing a large library's files would slow the first screen. */
const CHECK_FILES_AFTER_MS = 1500;

interface Launch {
  started?: boolean;
  services?: Services;
  failure?: string;
}

const ScreenToasts = () => !useHasOverlay() && <Toasts takesOver />;

/** `Extra` is drawn over the screens, with the services at hand. */
export function createApp(ports: Ports, Extra?: ComponentType): ComponentType {
  // Outside React, because Android can destroy and rebuild the screen while a class plays.
  const useLaunch = create<Launch>(() => ({}));

  function launch() {
    if (useLaunch.getState().started) return;
    useLaunch.setState({ started: true }, true);
    startServices(ports, showToast).then(
      (services) => {
        useLaunch.setState({ services });
        const { db, library, recovery, analysis } = services;
        const wait = db.tables.getState().tracks.size > 0 ? CHECK_FILES_AFTER_MS : 0;
        setTimeout(() => library.checkAllFiles().then(analysis.start).then(recovery.check), wait);
      },
      (error) => useLaunch.setState({ failure: messageOf(error) }, true),
    );
  }

  return function App() {
    const { services, failure } = useLaunch();
    useEffect(launch, []);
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
              <EmptyState
                icon="database-alert-outline"
                title="Your library could not be opened"
                text={`Nothing has been changed. ${failure}`}
              >
                <Button label="Try again" kind="filled" onPress={launch} />
              </EmptyState>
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
