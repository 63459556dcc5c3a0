import { act, render, renderHook, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { useScreenOn } from '../../src/hooks/useScreenOn';
import { DamagedDatabaseError } from '../../src/ports/records';
import { find, launch, openLink, press } from './support/app';
import { links, window } from './support/system';

const CODE = readFileSync('test/fixtures/v1/code.txt', 'utf8').trim();

test('the app opens at the newest link, and not again when its screen is rebuilt', async () => {
  links.newest = CODE;
  const { App } = await launch('Accept');
  await openLink(CODE);
  screen.unmount();
  render(<App />);
  await find('Import music');
  expect(screen.queryByText('Accept')).toBeNull();
});

test('a damaged database is set aside only when the user asks to rebuild it', async () => {
  const setAside = jest.fn();
  await launch('Your library could not be opened', ({ records }) => {
    const read = jest.spyOn(records, 'read').mockRejectedValue(new DamagedDatabaseError(setAside));
    setAside.mockImplementation(() => read.mockRestore());
  });
  await press('Try again');
  await find('Rebuild');
  expect(setAside).not.toHaveBeenCalled();
  await press('Rebuild');
  await find('Import music');
});

describe('the screen', () => {
  const settled = () => act(async () => {});

  test('stays on again after Android has destroyed it on the Player', async () => {
    const player = renderHook(useScreenOn);
    await settled();
    Object.assign(window, { exists: false, staysOn: false });
    player.unmount();
    await settled();

    window.exists = true;
    renderHook(useScreenOn);
    await settled();
    expect(window.staysOn).toBe(true);
  });

  test('stays on until both the Player and a job have let go', async () => {
    const staysOn = [];
    for (const holder of [renderHook(useScreenOn), renderHook(useScreenOn)]) {
      holder.unmount();
      await settled();
      staysOn.push(window.staysOn);
    }
    expect(staysOn).toEqual([true, false]);
  });
});
