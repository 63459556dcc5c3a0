import { useRef, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Room for the line that gives a field's error. */
const UNDER_FIELD = 32;

/** Keeps the focused field in view as the keyboard takes its room, which Android and browsers do by themselves. */
export function FormScroll({ ref, ...props }: ScrollViewProps & { ref?: RefObject<ScrollView | null> }) {
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;

  function showField() {
    if (Platform.OS !== 'ios') return;
    const [page, field] = [scroller.current?.getNativeScrollRef(), TextInput.State.currentlyFocusedInput()];
    if (!field || !page?.contains(field)) return;
    const hidden = field.getBoundingClientRect().bottom + UNDER_FIELD - page.getBoundingClientRect().bottom;
    if (hidden > 0) scroller.current?.scrollTo({ y: page.scrollTop + hidden });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={showField}
      onContentSizeChange={showField}
      {...props}
    />
  );
}
