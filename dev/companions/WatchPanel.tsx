import { View } from 'react-native';
import { Button, IconButton } from '../../src/components/Button';
import { Row, SwitchRow } from '../../src/components/Row';
import { Panel } from '../../src/components/Section';
import type { WatchClass } from '../../src/types/companions';
import { counted } from '../../src/utils/text';
import { GlanceCard } from './GlanceCard';
import { pressOnWatch, sendFromWatch, setInReach, useTold } from './standIns';

function ClassFace({ glance, volume }: WatchClass) {
  const turn = (by: number) => pressOnWatch('volume', { volume: volume + by });
  const main = glance.countdown ? 'pause' : 'play';
  return (
    <View>
      <GlanceCard glance={glance} />
      <View className="flex-row justify-center gap-4">
        <IconButton
          label="Watch previous"
          icon="skip-previous"
          kind="outlined"
          onPress={() => pressOnWatch('previous')}
        />
        <IconButton label={`Watch ${main}`} icon={main} kind="filled" onPress={() => pressOnWatch(main)} />
        <IconButton
          label="Watch next"
          icon="skip-next"
          kind="outlined"
          onPress={() => pressOnWatch('next')}
        />
      </View>
      <Row title="Crown" hint={`Volume ${Math.round(volume * 100)}%`}>
        <IconButton label="Crown down" icon="minus" onPress={() => turn(-0.1)} />
        <IconButton label="Crown up" icon="plus" onPress={() => turn(0.1)} />
      </Row>
    </View>
  );
}

export function WatchPanel() {
  const { watch, inReach, lastCommand, vibrated } = useTold();
  const shown = inReach ? watch : null;
  const refusal = shown?.refusal?.sentAt === lastCommand?.sentAt ? shown?.refusal : null;
  return (
    <Panel>
      {!inReach && (
        <Row title="iPhone out of reach" icon="cellphone-off" hint="Move closer, or open EightAhead on it." />
      )}
      {shown?.current && <ClassFace {...shown.current} />}
      {refusal && <Row title="The watch says" hint={refusal.text} hintColor="trouble" />}
      {shown && !shown.current && shown.playlists.length === 0 && (
        <Row title="Nothing to choose" hint="Make a playlist on the phone." />
      )}
      {shown?.playlists.map(({ id, name, detail }) => (
        <Row key={id} title={name} hint={detail} onPress={() => pressOnWatch('choose', { playlistId: id })} />
      ))}
      <Row title={`Vibrated ${counted(vibrated.length, 'time')}`} icon="watch-vibrate" />
      <SwitchRow title="Phone in reach" value={inReach} onChange={setInReach} />
      {shown?.current && (
        <View className="gap-2 p-3">
          <Button
            label="Deliver a skip 10 s late"
            onPress={() => pressOnWatch('next', { sentAt: Date.now() - 10_000 })}
          />
          <Button
            label="Repeat the last command"
            disabled={!lastCommand}
            onPress={() => lastCommand && sendFromWatch(lastCommand)}
          />
        </View>
      )}
    </Panel>
  );
}
