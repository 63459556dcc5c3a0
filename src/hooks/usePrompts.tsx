import { Platform } from 'react-native';
import { create } from 'zustand';
import { PromptDialog, type Choice, type Prompt } from '../components/PromptDialog';

interface OpenPrompt {
  prompt: Prompt;
  resolve: (choice: Choice | null) => void;
  /** Undefined until the user answers. */
  answer?: Choice | null;
}

const useOpenPrompt = create<OpenPrompt | null>(() => null);

function withdraw(prompt: Prompt) {
  const open = useOpenPrompt.getState();
  if (open?.prompt !== prompt || open.answer !== undefined) return;
  useOpenPrompt.setState({ answer: null });
  open.resolve(null);
}

function ask(prompt: Prompt): Promise<Choice | null> {
  useOpenPrompt.getState()?.resolve(null);
  void prompt.until?.then(() => withdraw(prompt));
  return new Promise((resolve) => useOpenPrompt.setState({ prompt, resolve }, true));
}

const prompts = {
  confirm: async (question: Prompt & { action: Choice }) => (await ask(question)) !== null,

  async menu(title: string, menu: (Choice & { run: () => unknown })[], message?: string) {
    const chosen = await ask({ title, message, menu });
    menu.find((choice) => choice === chosen)?.run();
  },
};

export const usePrompts = () => prompts;

export function PromptHost() {
  const open = useOpenPrompt();
  if (!open) return null;
  return (
    <PromptDialog
      prompt={open.prompt}
      visible={open.answer === undefined}
      onAnswer={(answer) => {
        useOpenPrompt.setState({ answer });
        // iOS refuses to present the next dialog or picker until this one has gone.
        if (Platform.OS !== 'ios') open.resolve(answer);
      }}
      onDismiss={() => open.answer !== undefined && open.resolve(open.answer)}
    />
  );
}
