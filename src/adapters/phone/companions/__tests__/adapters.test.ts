import app from '../../../../../app.json';
import { createActivityKit } from '../../../../../test/fakes/activityKit';
import { createAndroidWidget } from '../androidWidget';
import { createIosActivity } from '../iosActivity';
import { createIosWidget } from '../iosWidget';

const PUMP = { id: 'pump', name: 'Tue Pump', detail: '8 tracks' };
const titled = (title) => ({ current: { title }, stale: { title: 'Tue Pump' } });

describe('the iOS live activity', () => {
  test('starts once, is updated with a new stale date, and goes at once when ended', async () => {
    const kit = createActivityKit();
    const activity = createIosActivity(kit);
    await activity.show(titled('Warm-up'), 1000);
    await activity.show(titled('Squats'), 2000);
    expect(kit.activities).toMatchObject([
      { props: titled('Squats'), url: 'eightahead://play', staleDate: new Date(2000) },
    ]);
    await activity.end();
    expect(kit.activities).toEqual([]);
  });

  test('ends what a killed app left behind', async () => {
    const kit = createActivityKit();
    await createIosActivity(kit).show(titled('Warm-up'), 1000);
    await createIosActivity(kit).end();
    expect(kit.activities).toEqual([]);
  });

  test('stays away once swiped away, until the next class', async () => {
    const kit = createActivityKit();
    const activity = createIosActivity(kit);
    await activity.show(titled('Warm-up'), 1000);
    kit.activities.pop();
    await activity.show(titled('Squats'), 2000);
    expect(kit.activities).toEqual([]);
    await activity.end();
    await activity.show(titled('Warm-up'), 3000);
    expect(kit.activities).toHaveLength(1);
  });

  test('starts later if iOS refused it in the background', async () => {
    const kit = Object.assign(createActivityKit(), { inForeground: false });
    const activity = createIosActivity(kit);
    await expect(activity.show(titled('Warm-up'), 1000)).rejects.toThrow('not foreground');
    kit.inForeground = true;
    await activity.show(titled('Squats'), 2000);
    expect(kit.activities).toMatchObject([{ props: titled('Squats') }]);
  });
});

test('the iOS widget gets a link for each favourite, and no null', async () => {
  const updateSnapshot = jest.fn();
  await createIosWidget({ updateSnapshot }).show([PUMP]);
  const [[props]] = updateSnapshot.mock.calls;
  expect(props.tiles).toEqual([{ name: 'Tue Pump', detail: '8 tracks', link: 'eightahead://play/pump' }]);
  expect(JSON.stringify(props)).not.toContain('null');
});

describe('the Android widget', () => {
  const [, { widgets }] = app.expo.plugins.find(([name]) => name === 'react-native-android-widget');

  function launch(stored) {
    const home = {};
    const library = {
      registerWidgetTaskHandler: (handler) =>
        (home.redraw = () => handler({ renderWidget: (drawn) => (home.drawn = drawn) })),
      async requestWidgetUpdate({ widgetName, renderWidget }) {
        if (widgetName === widgets[0].name) home.drawn = renderWidget();
      },
    };
    const preferences = {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, text) => stored.set(key, text),
    };
    return { home, widget: createAndroidWidget(library, preferences, (favourites) => favourites) };
  }

  test('is empty before the app has ever run', async () => {
    const { home } = launch(new Map());
    await home.redraw();
    expect(home.drawn).toEqual([]);
  });

  test('is drawn at once, and again when Android asks with the app closed', async () => {
    const stored = new Map();
    const open = launch(stored);
    await open.widget.show([PUMP]);
    expect(open.home.drawn).toEqual([PUMP]);
    const closed = launch(stored);
    await closed.home.redraw();
    expect(closed.home.drawn).toEqual([PUMP]);
  });
});
