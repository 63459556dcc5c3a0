import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { FormScroll } from '../../src/components/FormScroll';

/** Where a form scrolled by 100 goes when the keyboard brings its foot up to 420. */
function scrollsFor({ bottom, isInside = true }) {
  const form = createRef();
  render(<FormScroll ref={form} />);
  const scrollTo = jest.fn();
  const page = { scrollTop: 100, contains: () => isInside, getBoundingClientRect: () => ({ bottom: 420 }) };
  Object.assign(form.current, { scrollTo, getNativeScrollRef: () => page });
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => ({ bottom }) });
  fireEvent(screen.root, 'layout');
  return scrollTo.mock.calls.flat();
}

test('a form brings a covered field back into view, where the system does not', () => {
  expect(scrollsFor({ bottom: 600 })).toEqual(Platform.OS === 'ios' ? [{ y: 312 }] : []);
});

test('it stays put for a field that is in view, or in another form', () => {
  expect([scrollsFor({ bottom: 300 }), scrollsFor({ bottom: 600, isInside: false })]).toEqual([[], []]);
});
