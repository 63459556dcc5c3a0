import { Image } from 'expo-image';
import { View } from 'react-native';
import { Button, IconButton } from '../../src/components/Button';
import { Section } from '../../src/components/Section';
import { Slider } from '../../src/components/Slider';
import { Txt } from '../../src/components/Txt';
import type { NowPlaying } from '../../src/core/class/wording';
import { useTicking } from '../../src/hooks/useClass';
import { elapsedText, timeLeftText } from '../../src/utils/time';
import { pressRemote, setInCall, setSpeakerConnected, usePhone } from './standIns';

function Card({ card }: { card: NowPlaying & { shownAt: number } }) {
  const { playing, durationMs } = card;
  const seconds = useTicking((now) =>
    Math.floor(Math.min(durationMs, card.positionMs + (playing ? now - card.shownAt : 0)) / 1000),
  );
  return (
    <>
      <View className="flex-row items-center gap-3">
        {!!card.coverUri && (
          <Image source={card.coverUri} alt="" style={{ width: 52, height: 52, borderRadius: 8 }} />
        )}
        <View className="flex-1">
          <Txt look="row">{card.title}</Txt>
          <Txt look="detail" color="ink">
            {card.subtitle}
          </Txt>
          <Txt look="detail">{card.detail}</Txt>
        </View>
      </View>
      {durationMs > 0 && (
        <View className="flex-row items-center gap-2">
          <Slider
            label="Lock screen seek"
            value={seconds}
            max={durationMs / 1000}
            step={10}
            textOf={(value) => elapsedText(value * 1000)}
            onChange={(value) => pressRemote({ type: 'seek', positionMs: value * 1000 })}
          />
          <Txt look="detail" figures>
            −{timeLeftText(durationMs - seconds * 1000)}
          </Txt>
        </View>
      )}
      <View className="flex-row justify-evenly">
        <IconButton
          label="Lock screen previous"
          icon="skip-previous"
          onPress={() => pressRemote({ type: 'previous' })}
        />
        <IconButton
          label={playing ? 'Lock screen pause' : 'Lock screen play'}
          icon={playing ? 'pause' : 'play'}
          onPress={() => pressRemote({ type: playing ? 'pause' : 'play' })}
        />
        <IconButton label="Lock screen next" icon="skip-next" onPress={() => pressRemote({ type: 'next' })} />
      </View>
    </>
  );
}

const BY_HEADSET_PRESSES = ['toggle', 'next', 'previous'] as const;

export function LockScreenPanel() {
  const { card, inCall, speakerConnected } = usePhone();
  return (
    <Section label="Lock screen">
      <View role="group" aria-label="Lock screen" className="rounded-xl border border-hairline bg-panel p-3">
        {card ? <Card card={card} /> : <Txt color="muted">Nothing is playing.</Txt>}
      </View>
      <Button
        label={inCall ? 'End the call' : 'Ring a call'}
        icon={inCall ? 'phone-hangup' : 'phone-ring'}
        kind={inCall ? 'danger' : 'outlined'}
        onPress={() => setInCall(!inCall)}
      />
      <Button
        label={speakerConnected ? 'Drop the speaker' : 'Reconnect the speaker'}
        icon={speakerConnected ? 'bluetooth-off' : 'bluetooth-connect'}
        onPress={() => setSpeakerConnected(!speakerConnected)}
      />
      <Txt look="detail">Headset button</Txt>
      <View className="flex-row gap-2">
        {BY_HEADSET_PRESSES.map((type, index) => (
          <Button
            key={type}
            label={`× ${index + 1}`}
            name={`Headset ${type}`}
            className="flex-1"
            onPress={() => pressRemote({ type })}
          />
        ))}
      </View>
    </Section>
  );
}
