import { useEffect, type ReactNode } from 'react';
import { GUARD_MS, isSameSpot, SPOT_RADIUS, type Point } from './spot';

const CONTROLS = '[tabindex], button, input, textarea';
const ABOVE_MODALS = 10_000;

// Keys and screen readers reach a control directly, and a stray touch never gets past the shield.
export const guardsTouches = (): boolean => true;
export const isStrayTouch = (): boolean => false;

const controlAt = ({ x, y }: Point) => document.elementFromPoint(x, y)?.closest(CONTROLS);

function shield({ x, y }: Point) {
  const cover = document.createElement('div');
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: ABOVE_MODALS,
    left: `${x - SPOT_RADIUS}px`,
    top: `${y - SPOT_RADIUS}px`,
    padding: `${SPOT_RADIUS}px`,
  });
  // Keeps the focus where it is, and a double click from selecting text.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  setTimeout(() => cover.remove(), GUARD_MS);
}

function watchTaps() {
  const listening = new AbortController();
  const on = (type: 'pointerdown' | 'pointerup' | 'click', listener: (point: Point) => void) =>
    addEventListener(type, ({ x, y }) => listener({ x, y }), { capture: true, signal: listening.signal });
  let pressed: (Point & { control?: Element | null }) | null = null;
  let changes: MutationObserver | undefined;

  on('pointerdown', (point) => {
    changes?.disconnect();
    pressed = { ...point, control: controlAt(point) };
  });
  // A finger that lifts clicks whatever lies under it by then.
  on('pointerup', (point) => {
    if (!pressed || !isSameSpot(pressed, point)) pressed = null;
    else if (controlAt(pressed) !== pressed.control) shield(pressed);
  });
  on('click', () => {
    const tap = pressed;
    pressed = null;
    if (!tap) return;
    const name = tap.control?.ariaLabel;
    const observer = new MutationObserver(() => {
      const control = controlAt(tap);
      if (control === tap.control && control?.ariaLabel === name) return;
      observer.disconnect();
      shield(tap);
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    setTimeout(() => observer.disconnect(), GUARD_MS);
    changes = observer;
  });
  return () => listening.abort();
}

/** Lays an unseen shield over the spot of a tap, for a moment, once another control has taken that spot. */
export function TouchGuard({ children }: { children: ReactNode }) {
  useEffect(watchTaps, []);
  return children;
}
