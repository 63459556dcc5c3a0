import { View } from 'react-native';
import { ProgressLine } from '../../components/ProgressLine';
import { Txt } from '../../components/Txt';
import { useIsTall } from '../../hooks/useIsTall';
import { useJob } from '../../hooks/useJob';
import type { JobKind, JobProgress } from '../../types/job';

const BAR_NAMES: Record<JobKind, string> = {
  musicImport: 'Import progress',
  musicDownload: 'Downloading',
  releaseImport: 'Import progress',
  releaseDownload: 'Downloading',
  preparation: 'Preparation progress',
  analysis: 'Analysis progress',
};
const STARTING: JobProgress = { step: 'Starting', fraction: 0 };

interface JobViewProps {
  kind: JobKind;
  releaseId?: string;
  /** One line and the bar, for a footer. Otherwise it fills the page. */
  compact?: boolean;
}

/** How far a long job has come. */
export function JobView({ kind, releaseId, compact }: JobViewProps) {
  const { step, fraction, detail } = useJob(kind, releaseId) ?? STARTING;
  const hasRoom = useIsTall();
  const bar = <ProgressLine label={BAR_NAMES[kind]} fraction={fraction} />;
  if (compact) {
    return (
      <View className="gap-2">
        <Txt look="row" figures numberOfLines={1}>
          {step}
        </Txt>
        {bar}
      </View>
    );
  }
  return (
    <View className="w-full max-w-[460px] grow justify-center gap-4 self-center">
      {hasRoom && (
        <Txt
          look="custom"
          figures
          aria-hidden
          className="text-[64px] font-black leading-[68px] tracking-tight"
        >
          {`${Math.floor(fraction * 100)}%`}
        </Txt>
      )}
      {bar}
      <View className="min-h-[84px] gap-1">
        <Txt look="heading" numberOfLines={2} accessibilityLiveRegion="polite">
          {step}
        </Txt>
        <Txt color="muted" figures numberOfLines={2}>
          {detail ?? 'Keep EightAhead open until this is done.'}
        </Txt>
      </View>
    </View>
  );
}
