import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLeaveGuard } from './useLeaveGuard';
import { usePrompts } from './usePrompts';
import { useServices } from './useServices';
import { dropTicksQuestion, useTicks } from './useTicks';

/** For a form that opens pickers over itself. Back leaves the picker first, and drops neither ticks nor `unsaved` work unasked. */
export function usePickerStep<Step>(unsaved: boolean) {
  const { preview } = useServices();
  const { confirm } = usePrompts();
  const [step, setStep] = useState<Step | null>(null);
  const ticks = useTicks();
  const hasTicks = ticks.ticked.size > 0;

  const beginStep = useCallback(
    (next: Step) => {
      Keyboard.dismiss();
      preview.stop();
      setStep(next);
    },
    [preview],
  );

  function endStep() {
    setStep(null);
    ticks.clear();
  }

  async function stepBack() {
    if (!hasTicks || (await confirm(dropTicksQuestion(ticks.ticked)))) endStep();
  }

  const liftGuard = useLeaveGuard(unsaved || hasTicks, { stepBack: step ? stepBack : undefined });
  return { step, ticks, beginStep, endStep, stepBack, liftGuard };
}
