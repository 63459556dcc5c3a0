import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { releaseTitle } from '../../core/release/identity';
import { missingBadges } from '../../core/release/missing';
import { learnedCount } from '../../core/release/userWork';
import { useJob } from '../../hooks/useJob';
import { useTable } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import type { Release } from '../../types/release';
import { counted } from '../../utils/text';
import { ReleaseTile } from './ReleaseTile';

/** On a narrower screen, a heading would break a program's name in the middle. */
const ROOMY_WIDTH = 350;

interface ReleaseCardProps {
  release: Release;
  /** With a menu, the card also says what preparation could not do. */
  onMenu?: () => void;
}

const Card = memo(function Card({
  release,
  onMenu,
  learned,
  total,
}: ReleaseCardProps & ReturnType<typeof learnedCount>) {
  const navigation = useNavigation<Navigation>();
  const { id, prepared, tracks } = release;
  const { width, fontScale } = useWindowDimensions();
  const isCramped = width < ROOMY_WIDTH * fontScale;
  const job = useJob('preparation', id);

  const size = tracks.length > 0 ? counted(tracks.length, 'track') : 'No tracks yet';
  const detail = prepared && total > 0 ? `${size} · ${learned} of ${counted(total, 'line')} learned` : size;
  const state = prepared ? null : job ? `Preparing ${Math.floor(job.fraction * 100)}%` : 'Not prepared';
  const badges = missingBadges(release.missingItems);
  if (tracks.some((track) => track.hasCoachVoice)) badges.push('Has the coach’s voice');
  const problem = prepared && !!onMenu && release.problem;

  return (
    <View className="grow rounded-xl border border-hairline bg-panel">
      <View className="grow flex-row items-center">
        <Pressable
          role="button"
          aria-label={`Learn ${releaseTitle(release)}`}
          accessibilityHint={[detail, state, ...badges].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate(prepared ? 'Study' : 'Preparation', { releaseId: id })}
          className={`flex-1 flex-row items-center gap-3.5 self-stretch p-3.5 active:opacity-60 ${onMenu ? 'pr-0' : ''}`}
        >
          <ReleaseTile release={release} size={isCramped ? 48 : 64} />
          <View className="flex-1 gap-1.5">
            <Txt look={isCramped ? 'row' : 'heading'} maxFontSizeMultiplier={1.3}>
              {releaseTitle(release)}
            </Txt>
            <Txt look="detail">{detail}</Txt>
            {prepared && total > 0 && (
              <View className="h-1 overflow-hidden rounded-full bg-raised">
                <View className="h-full bg-accent" style={{ width: `${(100 * learned) / total}%` }} />
              </View>
            )}
            {(!!state || badges.length > 0) && (
              <View className="flex-row flex-wrap gap-1.5">
                {!!state && <Badge text={state} tone="accent" />}
                {badges.map((text) => (
                  <Badge key={text} text={text} />
                ))}
              </View>
            )}
          </View>
        </Pressable>
        {onMenu && (
          <IconButton
            label={`More for ${releaseTitle(release)}`}
            icon="dots-vertical"
            color="muted"
            onPress={onMenu}
          />
        )}
      </View>
      {!!problem && (
        <Txt look="detail" className="border-t border-hairline p-3.5">
          {problem}
        </Txt>
      )}
    </View>
  );
});

/** Marking a line draws only its own release's card again. */
export function ReleaseCard(props: ReleaseCardProps) {
  return <Card {...props} {...learnedCount(props.release, useTable('learned'))} />;
}
