import { VideoView } from 'expo-video';
import { useRef } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { TransportRow } from '../../components/TransportRow';
import { Txt } from '../../components/Txt';
import { canPlay, leaderOf } from '../../core/learning/session';
import { useClassRunning } from '../../hooks/useClass';
import type { Study } from '../../hooks/useStudy';

type State = ReturnType<Study['store']['getState']>;

function explain({ source, track, muted, videoFailed, musicFailed }: State): string | null {
  const music = track.musicUri !== null && !musicFailed;
  if (source === 'search') return null;
  if (source === 'video')
    return muted && (!music || track.hasCoachVoice) ? 'Voice off needs this track’s music file.' : null;
  const rest = music ? 'Learning from the music.' : 'This track has no music to play. Tap a line to move on.';
  return videoFailed ? `This device cannot play the video. ${rest}` : rest;
}

export function Stage({ study, height }: { study: Study; height: number }) {
  const classRunning = useClassRunning();
  const view = useRef<VideoView>(null);
  const { video, music, shown, words, playing, playable, hasNext } = useStore(
    study.store,
    useShallow((state) => ({
      video: state.video,
      music: state.music,
      shown: leaderOf(state) === 'video',
      words: explain(state),
      playing: state.playing,
      playable: canPlay(state) && !classRunning,
      hasNext: state.track !== state.tracks.at(-1),
    })),
  );
  const message = classRunning ? 'A class is running, so nothing plays here until it ends.' : words;

  return (
    <View
      className={`shrink justify-between overflow-hidden rounded-xl border border-hairline ${shown && video ? 'bg-black' : 'bg-panel'}`}
      style={{ height: shown && !classRunning ? height : undefined }}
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
      {Platform.OS === 'web' && music && (
        <VideoView player={music.player} playsInline style={{ display: 'none' }} />
      )}
      <ScrollView>
        {!!message && (
          <Txt role="status" className={`px-4 py-2.5 text-center ${shown && video ? 'bg-scrim' : ''}`}>
            {message}
          </Txt>
        )}
      </ScrollView>
      {/* The controls fade while the video plays, so that the coach's feet show. */}
      <View className={`pb-1 ${!shown ? '' : playing ? 'opacity-40' : 'bg-scrim'}`}>
        <TransportRow
          playing={playing}
          target={56}
          largestPlay={64}
          onPlay={playable ? (play) => study.send({ type: play ? 'play' : 'pause' }) : undefined}
          onSeekBy={playable ? (deltaMs) => study.send({ type: 'seek-by', deltaMs }) : undefined}
          onPrevious={() => study.send({ type: 'previous' })}
          onNext={hasNext ? () => study.send({ type: 'next' }) : undefined}
        />
      </View>
    </View>
  );
}
