import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/CrashGuard';
import { useServices } from '../hooks/useServices';
import { JobBar } from '../screens/jobs/JobBar';
import { ClassBar } from '../screens/player/ClassBar';
import type { Routes } from './routes';

export function ScreenFrame({ name, children }: { name: keyof Routes; children: ReactNode }) {
  const { diagnostics } = useServices();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const isStage = name === 'Player';
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingBottom: isStage ? 0 : bottom }}>
      <CrashGuard onCrash={diagnostics.report} onBack={name === 'Start' ? undefined : navigation.goBack}>
        {children}
      </CrashGuard>
      {!isStage && <JobBar screen={name} />}
      {!isStage && <ClassBar />}
    </View>
  );
}
