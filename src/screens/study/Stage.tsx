import { VideoView } from 'expo-video';
import { useRef } from 'react';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Txt } from '../../components/Txt';
import { useClassRunning } from '../../hooks/useClass';
import type { Study } from '../../hooks/useStudy';
import { StageControls } from './StageControls';

type State = ReturnType<Study['store']['getState']>;

function explain(
  { source, track, muted, videoFailed, musicFailed }: State,
  hasMusic: boolean,
): string | null {
  const music = hasMusic && !musicFailed;
  if (source === 'search') return null;
  if (source === 'video')
    return muted && (!music || track.hasCoachVoice) ? 'Voice off needs this track’s music file.' : null;
  const rest = music ? 'Learning from the music.' : 'This track has no music to play. Tap a line to move on.';
  return videoFailed ? `This device cannot play the video. ${rest}` : rest;
}

export function Stage({ study, height, hasNext }: { study: Study; height: number; hasNext: boolean }) {
  const classRunning = useClassRunning();
  const view = useRef<VideoView>(null);
  const { video, music, shown, words, canPlay } = useStore(
    study.store,
    useShallow((state) => {
      const shown = state.source === 'video' || state.source === 'search';
      const hasMusic = study.hasMusic(state.track);
      const canPlay = shown || (hasMusic && !state.musicFailed);
      return { video: state.video, music: state.music, shown, canPlay, words: explain(state, hasMusic) };
    }),
  );
  const message = classRunning ? 'A class is running, so nothing plays here until it ends.' : words;

  return (
    <View
      className={`justify-between overflow-hidden rounded-xl border border-hairline ${shown && video ? 'bg-black' : 'bg-panel'}`}
      style={{ minHeight: shown && !classRunning ? height : undefined }}
    >
      {video && (
        <View aria-hidden className={`absolute inset-0 ${shown ? '' : 'opacity-0'}`}>
          <VideoView
            ref={view}
            player={video.player}
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            surfaceType="textureView"
            playsInline
            // A browser plays the sound of a picture that it cannot decode, and reports no error.
            onFirstFrameRender={() =>
              view.current?.nativeRef.current?.videoWidth === 0 && study.giveUpVideo()
            }
            style={{ width: '100%', height: '100%' }}
          />
        </View>
      )}
      {/* In a browser, expo-video plays only through a view. */}
      {Platform.OS === 'web' && music && <VideoView player={music.player} style={{ display: 'none' }} />}
      <View>
        {!!message && (
          <Txt role="status" className={`px-4 py-2.5 text-center ${shown && video ? 'bg-scrim' : ''}`}>
            {message}
          </Txt>
        )}
      </View>
      <StageControls study={study} canPlay={canPlay && !classRunning} hasNext={hasNext} overPicture={shown} />
    </View>
  );
}
