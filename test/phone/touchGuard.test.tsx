import PlatformSlider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SwitchRow } from '../../src/components/Row';
import { Slider } from '../../src/components/Slider';
import { TouchGuard } from '../../src/components/touchGuard';

/** Jest has no native views. This stands in for one that spans the screen from `top` to `bottom`. */
function aView(parentElement, top, bottom, textContent = '') {
  const view = {
    parentElement,
    textContent,
    getBoundingClientRect: () => ({ left: 0, right: 390, top, bottom }),
    contains: (other) => !!other && (other === view || view.contains(other.parentElement)),
  };
  return view;
}

let root, row, label, onChange;
let timestamp = 0;

beforeEach(async () => {
  root = aView(null, 0, 844);
  row = aView(aView(root, 0, 844), 100, 162, 'Play');
  label = aView(row, 120, 150, 'Play');
  onChange = jest.fn();
  render(
    <TouchGuard>
      <Slider label="Seek" value={0} max={100} step={5} textOf={String} onChange={onChange} />
      <SwitchRow title="Beeps" value={false} onChange={onChange} />
    </TouchGuard>,
  );
  await act(async () => {});
  tapCounts(label, 145, 5000);
});

function tapCounts(target, pageY, afterMs = 200) {
  timestamp += afterMs;
  const event = { target, nativeEvent: { pageX: 200, pageY, timestamp } };
  const isTaken = screen.root.props.onStartShouldSetResponderCapture(event);
  screen.root.props.onTouchEnd(event);
  return !isTaken;
}

const inDialog = () => aView(aView(root, 0, 844), 150, 400);

test('a second tap counts on any part of the same control, and on its neighbour', () => {
  expect(tapCounts(label, 145)).toBe(true);
  expect(tapCounts(row, 155)).toBe(true);
  expect(tapCounts(aView(row.parentElement, 162, 224), 170)).toBe(true);
});

test('a dialog ignores a tap at the same spot, but not elsewhere or later', () => {
  expect(tapCounts(inDialog(), 155)).toBe(false);
  expect(tapCounts(inDialog(), 155, 250)).toBe(true);
  expect(tapCounts(inDialog(), 300)).toBe(true);
});

test('a row that moves up, and a control that has turned into another, ignore it', () => {
  label.textContent = 'Pause';
  expect(tapCounts(label, 145, 100)).toBe(false);
  const nextRow = aView(row.parentElement, 100, 162, 'Play');
  row.parentElement = null;
  expect(tapCounts(nextRow, 145, 100)).toBe(false);
});

test('sliders and switches drop a stray touch, and take the next', () => {
  function touchBoth() {
    const { onSlidingStart, onSlidingComplete } = screen.UNSAFE_getByType(PlatformSlider).props;
    act(() => void [onSlidingStart(0), onSlidingComplete(0.5)]);
    fireEvent(screen.getByLabelText('Beeps'), 'valueChange', true);
  }
  tapCounts(inDialog(), 155);
  touchBoth();
  expect(onChange).not.toHaveBeenCalled();
  tapCounts(inDialog(), 300);
  touchBoth();
  expect(onChange.mock.calls).toEqual([[50], [true]]);
});

test('every touch counts under a screen reader', () => {
  AccessibilityInfo.addEventListener.mock.calls.findLast(([name]) => name === 'screenReaderChanged')[1](true);
  expect(tapCounts(inDialog(), 155)).toBe(true);
});
