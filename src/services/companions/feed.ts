import { looksSame } from '../../core/companions/sameness';
import { createSerialQueue } from '../../utils/serial';

/**
 * Keeps one surface up to date. The function it returns only asks for an update, which is worked out later, so
 * a slow or failing surface cannot hold up the class that called it. What failed is sent again at the next change.
 */
export function createFeed<T>(
  read: () => T,
  show: (value: T) => Promise<void>,
  report: (error: unknown) => void,
) {
  const inTurn = createSerialQueue();
  let shown: { value: T } | undefined;
  let waiting: Promise<void> | undefined;

  async function update() {
    waiting = undefined;
    const value = read();
    if (shown && looksSame(value, shown.value)) return;
    shown = undefined;
    await show(value);
    shown = { value };
  }

  return (): Promise<void> => (waiting ??= inTurn(update).catch(report));
}
