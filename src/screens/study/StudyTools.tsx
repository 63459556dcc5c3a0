import { useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { resyncReportOf } from '../../core/learning/resync';
import type { Study } from '../../hooks/useStudy';
import type { Release } from '../../types/release';
import { ResyncDialog } from './ResyncDialog';
import { useMissingPanel } from './useMissingPanel';

interface ToolProps {
  label: string;
  icon: IconName;
  /** Given for a switch. */
  on?: boolean;
  count?: number;
  onPress: () => void;
}

function Tool({ label, icon, on, count = 0, onPress }: ToolProps) {
  return (
    <Pressable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      className={`min-h-[52px] shrink grow items-center justify-center rounded-lg border px-1.5 py-1 active:opacity-60 ${on ? 'border-ink bg-ink' : 'border-hairline bg-control'}`}
    >
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={20} color={on ? 'page' : count > 0 ? 'accent' : 'ink'} />
        {count > 0 && (
          <Txt look="custom" color="accent" className="text-[13px] font-black">
            {count}
          </Txt>
        )}
      </View>
      <Txt look="custom" color={on ? 'page' : 'ink'} className="text-center text-[12px] font-bold">
        {label}
      </Txt>
    </Pressable>
  );
}

export function StudyTools({ study, release }: { study: Study; release: Release }) {
  const tracks = useStore(study.store, (state) => state.tracks);
  const learningMode = useStore(study.store, (state) => state.learningMode);
  const voiceOff = useStore(study.store, (state) => state.voiceOff);
  const [resyncing, setResyncing] = useState(false);
  const showMissing = useMissingPanel(release);
  const report = useMemo(() => resyncReportOf(tracks), [tracks]);
  const missingCount = release.missingItems.length;
  return (
    <View className="flex-row gap-1.5">
      <Tool
        label="Learning mode"
        icon="eye-off-outline"
        on={learningMode}
        onPress={() => study.setSwitches({ learningMode: !learningMode })}
      />
      {release.videoUri !== null && (
        <Tool
          label="Voice off"
          icon="account-voice-off"
          on={voiceOff}
          onPress={() => study.setSwitches({ voiceOff: !voiceOff })}
        />
      )}
      <Tool label="Re-sync" icon="sync" count={report.mismatches.length} onPress={() => setResyncing(true)} />
      {missingCount > 0 && (
        <Tool label="Missing" icon="file-question-outline" count={missingCount} onPress={showMissing} />
      )}
      {resyncing && <ResyncDialog study={study} report={report} onClose={() => setResyncing(false)} />}
    </View>
  );
}
