import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { TextInput } from 'react-native';
import { Icon } from '../../src/components/Icon';
import { playLink } from '../../src/core/companions/playlists';
import { colors } from '../../src/theme';
import { filesOf, tone } from '../support/releases';
import { find, launch, openLink, press, type } from './support/app';

const MUSIC = {
  '01 First Light.wav': tone(24),
  '02 Heavy Weather.wav': tone(4),
  '03 Last Mile.wav': tone(5),
};
const CODE = readFileSync('test/fixtures/v1/code.txt', 'utf8').trim();
const NOTES =
  'PUMP 108\n\n1. Warm-up - First Light\nWeight: Light bar\n0:00 Set position\n0:16 4x8 Deadlift 8x';

async function launchWithPlaylist() {
  const phone = await launch();
  phone.picked = filesOf(MUSIC);
  await press('Import music');
  await screen.findByText('3 tracks');
  await press('Back', 'New playlist');
  await type('Name', 'Tue Pump');
  await press('Add tracks', 'Select all', 'Add', 'Break', 'Edit 02 Heavy Weather');
  await type('Equipment', 'Heavy bar');
  await type('Cues', '0:00 Set up\n0:03 Squat');
  await press('Stop', 'Done', 'Save');
  return phone;
}

test('the library, the editor, sharing and settings', async () => {
  await launchWithPlaylist();
  await press('More for Tue Pump', 'Edit', 'Add format', 'Back', 'Edit 01 First Light');
  await fireEventAsync(await find('Intervals'), 'valueChange', true);
  await press('Move down', 'Done');
  await fireEventAsync(await find('Favourite'), 'valueChange', true);
  await press('Save', 'More for Tue Pump', 'Share', 'Send nearby');
  await screen.findByText('Tablet #202');
  await press('Show QR code');
  await find('QR code');
  await press('Done', 'Back', 'Receive', 'Scan QR code');
  await find('Camera view');
  await openLink(CODE);
  await press('Accept');
  await screen.findByText('Playlists');
  await press('Back', 'Settings', 'Import your music', 'Back', 'Privacy policy', 'Back');
  await press('Connect Dropbox', 'Use this folder', 'Back');
  await press('Library', 'Options for 01 First Light', 'Cancel', 'Import from cloud');
  await screen.findByText('Run.mp3');
});

test.each(['Replace', 'Remove'])(
  '%s keeps a BPM that was typed, though its field has the focus',
  async (way) => {
    const { ports } = await launchWithPlaylist();
    await press('More for Tue Pump', 'Edit', 'Edit 03 Last Mile');
    await type('Song’s BPM', '126');
    await press(way);
    expect(await ports.records.read('songBpms')).toMatchObject([{ bpm: 126 }]);
  },
);

test('a class, from its first track to its end', async () => {
  const { wait, device } = await launchWithPlaylist();
  await press('Tue Pump', 'Play');
  await wait(6000);
  await screen.findByText('Heavy bar');
  await press('Talk', 'Tempo', 'Faster', 'Reset', 'Done', 'Finish by', 'Later', 'Done');
  await press('Running order', 'Finish by', 'Clear', 'Close', 'Touch lock');
  await fireEventAsync(await find('Hold to unlock'), 'longPress');
  await wait(20_000);
  await find(/Seconds until the next track/);
  await press('Notes', 'Return to class', 'Go now');
  await find('Cue in 3 seconds');
  await wait(5000);
  await screen.findByText('Stopped');
  await press('Play');
  await wait(1000);
  device.ring();
  await wait(100);
  await screen.findAllByText(/call/);
  await press('Back', 'Return to class', 'End class', 'End class');
  await screen.findByText('Playlists');
  expect(device.card).toBeNull();
});

test('"Cue here" puts the cursor after the new time', async () => {
  await launchWithPlaylist();
  await press('More for Tue Pump', 'Edit', 'Edit 02 Heavy Weather', 'Listen');
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  await press('Cue here');
  const { value } = (await find('Cues')).props;
  expect(value).toMatch(/Squat\n0:00 $/);
  expect(setSelection.mock.calls).toEqual([[value.length, value.length]]);
});

test('a question waits for an open overlay, since iOS shows one modal at a time', async () => {
  const { wait, ports } = await launchWithPlaylist();
  await press('More for Tue Pump', 'Duplicate', 'Save', 'Tue Pump', 'Play');
  await wait(500);
  await press('Running order');
  const other = (await ports.records.read('playlistBases')).find(({ name }) => name !== 'Tue Pump');
  await openLink(playLink(other.id));
  expect(screen.queryByText('End “Tue Pump”?')).toBeNull();
  await press('Close');
  await screen.findByText('End “Tue Pump”?');
  await press('Keep teaching');
});

test('a toast shows over an open dialog, and outlasts it', async () => {
  const { wait } = await launchWithPlaylist();
  await press('Tue Pump', 'Play');
  await wait(500);
  await press('Back', 'More for Tue Pump', 'Edit', 'Edit 01 First Light');
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await fireEventAsync.press(await find('Listen'));
  within(screen.getByLabelText('1. 01 First Light')).getByText('A class is running');
  await fireEventAsync.press(screen.getByLabelText('Done'));
  now.mockRestore();
  expect(screen.queryByLabelText('Done')).toBeNull();
  expect(screen.getByText('A class is running')).toBeOnTheScreen();
});

test('the hairline colour leaves the width of a border alone', async () => {
  await launch();
  expect(await find('Library')).toHaveStyle({ borderWidth: 1, borderColor: colors.hairline });
});

test('a release, from import to study and a mix', async () => {
  const phone = await launch();
  phone.picked = filesOf({ ...MUSIC, 'PUMP 108.txt': NOTES });
  await press('Learn', 'Import release', 'Choose files', 'Prepare');
  await find('Preparation progress');
  phone.finishDecoding();
  await press('Learn PUMP 108');
  await screen.findByText(/Deadlift/);
  await press('Learned line at 0:00');
  const marks = screen.getAllByRole('checkbox').map((box) => box.findByType(Icon.type).props.name);
  expect(marks).toEqual(['check-circle', 'circle-outline']);
  await press('Re-sync');
  await screen.findByText('Not checked, since no steady beat was found: First Light.');
  await press('Close', 'Learning mode');
  expect(screen.queryByText(/Deadlift/)).toBeNull();
  await press('Back', 'Back', 'Playlists', 'New playlist', 'Mix by slot', 'PUMP');
  await screen.findByText('Warm-up · 108');
  await press('Swap First Light', 'Back', 'Save');
  await find(/^PUMP mix/);
});
