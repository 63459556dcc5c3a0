import { useState } from 'react';
import { View } from 'react-native';
import { SecondsField } from '../../components/SecondsField';
import { Panel, Section } from '../../components/Section';
import { LIMITS } from '../../types/limits';
import { secondsProblem } from '../../core/playlist/validate';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices, useSetting } from '../../hooks/useServices';

export function HeadsUpSection() {
  const { settings } = useServices();
  const attempt = useAttempt();
  const [seconds, setSeconds] = useState(useSetting('headsUpSec'));

  function change(headsUpSec: number) {
    setSeconds(headsUpSec);
    if (secondsProblem(headsUpSec, LIMITS.headsUpSec)) return;
    void attempt('Could not save', () => settings.change({ headsUpSec }));
  }

  return (
    <Section label="In class">
      <Panel>
        <View className="p-4">
          <SecondsField
            label="Heads-up lead time"
            hint="Seconds before a track ends"
            range={LIMITS.headsUpSec}
            value={seconds}
            onChange={change}
          />
        </View>
      </Panel>
    </Section>
  );
}
