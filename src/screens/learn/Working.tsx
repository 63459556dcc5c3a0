import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import { ProgressLine } from '../../components/ProgressLine';
import { Txt } from '../../components/Txt';

interface WorkingProps {
  /** Names the progress bar. */
  name: string;
  stage: string;
  fraction: number;
  detail: string;
}

/** A long job's progress. The screen stays on while it shows. */
export function Working({ name, stage, fraction, detail }: WorkingProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View className="w-full max-w-[460px] grow justify-center gap-4 self-center">
      <Txt look="custom" figures aria-hidden className="text-[64px] font-black leading-[68px] tracking-tight">
        {`${Math.floor(fraction * 100)}%`}
      </Txt>
      <ProgressLine label={name} fraction={fraction} />
      <View className="min-h-[84px] gap-1">
        <Txt look="heading" numberOfLines={2} accessibilityLiveRegion="polite">
          {stage}
        </Txt>
        <Txt color="muted" figures>
          {detail}
        </Txt>
      </View>
    </View>
  );
}
