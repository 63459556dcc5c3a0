import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLeaveGuard } from './useLeaveGuard';
import { usePrompts } from './usePrompts';
import { useServices } from './useServices';
import { dropSelectionQuestion, useSelection } from './useSelection';

/** For a form that opens pickers over itself. Back leaves the picker first, and drops neither a selection nor `unsaved` work unasked. */
export function usePickerStep<Step>(unsaved: boolean) {
  const { preview } = useServices();
  const { confirm } = usePrompts();
  const [step, setStep] = useState<Step | null>(null);
  const selection = useSelection();
  const hasSelection = selection.ticked.size > 0;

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
    selection.clear();
  }

  async function stepBack() {
    if (!hasSelection || (await confirm(dropSelectionQuestion(selection.ticked)))) endStep();
  }

  const liftGuard = useLeaveGuard(unsaved || hasSelection, { stepBack: step ? stepBack : undefined });
  return { step, selection, beginStep, endStep, stepBack, liftGuard };
}
