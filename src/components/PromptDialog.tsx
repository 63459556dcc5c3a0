import { Pressable, View } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

export interface Choice {
  label: string;
  icon?: IconName;
  danger?: boolean;
}

export interface Prompt {
  title: string;
  message?: string;
  menu?: Choice[];
  action?: Choice;
  cancelLabel?: string;
  /** Resolves when the question no longer applies, which cancels it. */
  until?: Promise<unknown>;
}

interface PromptDialogProps {
  prompt: Prompt;
  visible: boolean;
  onAnswer: (choice: Choice | null) => void;
  onDismiss: () => void;
}

export function PromptDialog({ prompt, visible, onAnswer, onDismiss }: PromptDialogProps) {
  const { title, message, menu = [], action, cancelLabel = 'Cancel' } = prompt;
  return (
    <Dialog
      title={title}
      visible={visible}
      onClose={() => onAnswer(null)}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={cancelLabel} onPress={() => onAnswer(null)} />
          {action && (
            <Button
              label={action.label}
              kind={action.danger ? 'danger' : 'filled'}
              onPress={() => onAnswer(action)}
            />
          )}
        </>
      }
    >
      {!!message && <Txt color="muted">{message}</Txt>}
      {menu.length > 0 && (
        <View className="-mx-2">
          {menu.map((choice, index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={choice.label}
              onPress={() => onAnswer(choice)}
              className="min-h-[52px] flex-row items-center gap-4 rounded-[10px] px-2 active:bg-raised"
            >
              {choice.icon && <Icon name={choice.icon} color={choice.danger ? 'trouble' : 'muted'} />}
              <Txt look="row" color={choice.danger ? 'trouble' : 'ink'} className="min-w-0 flex-1">
                {choice.label}
              </Txt>
            </Pressable>
          ))}
        </View>
      )}
    </Dialog>
  );
}
