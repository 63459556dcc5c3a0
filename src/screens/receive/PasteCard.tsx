import { useState } from 'react';
import { Button } from '../../components/Button';
import { Input } from '../../components/Field';
import type { Opening } from '../../hooks/share/useReceiving';
import { PathCard } from '../share/PathCard';
import { Failure } from '../share/Status';

/** The field takes the focus each time that `focusRequests` goes up. */
export function PasteCard({ opening, focusRequests }: { opening: Opening; focusRequests: number }) {
  const [text, setText] = useState('');
  const open = () => opening.open(text);
  return (
    <PathCard path="Link" hint="Paste the link, or the whole message that it came in.">
      {opening.error && <Failure error={opening.error} onRetry={opening.retry} />}
      <Input
        key={focusRequests}
        autoFocus={focusRequests > 0}
        aria-label="Link"
        placeholder="https://…"
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          opening.reset();
        }}
        onSubmitEditing={open}
      />
      <Button label="Open link" busy={opening.busy} onPress={open} />
    </PathCard>
  );
}
