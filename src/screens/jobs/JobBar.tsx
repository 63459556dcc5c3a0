import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { useIsTall } from '../../hooks/useIsTall';
import { useServices } from '../../hooks/useServices';
import type { Routes } from '../../navigation/routes';
import type { JobKind } from '../../types/job';
import { JobView } from './JobView';

const SCREENS: Record<JobKind, { name: keyof Routes; params?: object }> = {
  musicImport: { name: 'Library' },
  musicDownload: { name: 'CloudBrowser', params: { purpose: 'music' } },
  releaseImport: { name: 'ReleaseImport' },
  releaseDownload: { name: 'CloudBrowser', params: { purpose: 'release' } },
  preparation: { name: 'Preparation' },
  analysis: { name: 'Library' },
};

/** Leads back to a job that the user has left running. */
export function JobBar({ screen }: { screen: keyof Routes }) {
  const navigation = useNavigation();
  const { left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasRoom = useIsTall();
  const job = useStore(useServices().jobs.store, (all) =>
    all.find(({ kind, background }) => isFocused && !background && SCREENS[kind].name !== screen),
  );
  if (!job) return null;
  const { kind, releaseId, title } = job;
  const { name, params } = SCREENS[kind];
  return (
    <View className="border-t border-hairline bg-panel" style={{ paddingLeft: left, paddingRight: right }}>
      <Pressable
        role="button"
        aria-label={`Show progress: ${title}`}
        onPress={() =>
          navigation.dispatch(CommonActions.navigate(name, { ...params, releaseId }, { pop: true }))
        }
        className="w-full max-w-column flex-row items-center gap-3 self-center px-4 py-2.5 active:opacity-60"
      >
        <View className={`flex-1 ${hasRoom ? '' : 'flex-row items-center gap-4'}`} aria-hidden>
          <Txt look="label" numberOfLines={1} className={hasRoom ? '' : 'max-w-[40%]'}>
            {title}
          </Txt>
          <View className={hasRoom ? '' : 'flex-1'}>
            <JobView kind={kind} releaseId={releaseId} compact />
          </View>
        </View>
        <Icon name="chevron-right" color="muted" />
      </Pressable>
    </View>
  );
}
