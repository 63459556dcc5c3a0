import { act, configure, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions, Linking, Modal, Platform, StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { createApp } from '../../../App';
import { createPhone } from './ports';
import { links } from './system';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
/** Here no view has a native one behind it, and real timers fire between steps. */
const ONLY_IN_TESTS = /animatedRef is not initialized in useScrollOffset|not wrapped in act/;

configure({ asyncUtilTimeout: 30_000 });

// A toast would otherwise go by the real clock, while a busy machine has yet to look for it.
const { show } = Toast;
Toast.show = (options) => show({ ...options, autoHide: false });

let complaints;
beforeEach(() => {
  complaints = [];
  // NativeWind reports a remount with `log`.
  for (const level of ['log', 'warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});
afterEach(() => expect(complaints.filter((text) => !ONLY_IN_TESTS.test(text))).toEqual([]));

const laidOut = new WeakSet();

const hostViews = () => screen.root.findAll(({ type }) => typeof type === 'string');
const isWords = (child) => typeof child === 'string';

/** Nothing has a size here, and some views draw only once they are told theirs. */
async function layOut() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 320 } }, persist() {} };
  await act(async () => {
    for (const view of hostViews().filter((each) => !laidOut.has(each))) {
      laidOut.add(view);
      view.props.onLayout?.(event);
    }
  });
  const wordsOutsideText = hostViews().flatMap(({ type, children }) =>
    type === 'Text' ? [] : children.filter(isWords),
  );
  expect(wordsOutsideText).toEqual([]);
}

const reportDismissals = () =>
  act(async () => {
    for (const { props } of screen.UNSAFE_queryAllByType(Modal)) if (!props.visible) props.onDismiss?.();
  });

export const find = (label) => screen.findByLabelText(label);

export async function press(...names) {
  for (const name of names) {
    const button = await waitFor(() => {
      const topmost = screen.getAllByLabelText(name).at(-1);
      expect(topmost).toBeEnabled();
      for (let view = topmost; view; view = view.parent) {
        expect(StyleSheet.flatten(view.props.style)?.pointerEvents).not.toBe('none');
      }
      return topmost;
    });
    await fireEventAsync.press(button);
    if (Platform.OS === 'ios') await reportDismissals();
    await layOut();
  }
}

export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export const openLink = (url) =>
  act(async () => {
    links.newest = url;
    Linking.addEventListener.mock.lastCall[1]({ url });
  });

/** Text outside a `Text` and anything on the console fail the test. */
export async function launch(firstWords = 'EightAhead', preparePorts = (_ports) => {}) {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  const phone = createPhone();
  preparePorts(phone.ports);
  phone.App = createApp(phone.ports);
  render(<phone.App />);
  await screen.findByText(firstWords);
  phone.wait = async (ms) => {
    await act(() => phone.clock.advance(ms));
    await layOut();
  };
  return phone;
}
