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
  const [settled, setSettled] = useState(seconds);
  // Typing 150 passes through 15, so a refused number goes back to what held before the typing began.
  const accepted = (typed: number) => (secondsProblem(typed, LIMITS.headsUpSec) ? settled : typed);

  function change(typed: number) {
    setSeconds(typed);
    void attempt('Could not save', () => settings.change({ headsUpSec: accepted(typed) }));
  }

  return (
    <Section label="In class">
      <Panel>
        <View className="p-4">
          <SecondsField
            label="Heads-up lead time"
            unit="Seconds before the end"
            range={LIMITS.headsUpSec}
            value={seconds}
            onChange={change}
            onSettle={(typed) => setSettled(accepted(typed))}
          />
        </View>
      </Panel>
    </Section>
  );
}
