import { transformFileSync } from '@babel/core';
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { createContext, runInContext, runInNewContext } from 'node:vm';
import { EMPTY_WIDGET } from '../../src/core/companions/playlists';
import { colors } from '../../src/theme';
import { read, ROOT, runNode, scratchFolder } from './project';

/** Babel turns a layout into text, which the app stores for the widget extension. */
function layoutText(file, name, isDev) {
  const { code } = transformFileSync(join(ROOT, 'src/adapters/phone/companions/layouts', file), {
    cwd: ROOT,
    envName: isDev ? 'development' : 'production',
    caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev },
  });
  const exports = {};
  runInNewContext(code, { exports, require: () => ({}) });
  return exports[name];
}

/** Bundled as Xcode's build does it, except that nothing is written to node_modules. */
function runtimeText() {
  const library = join(ROOT, 'node_modules/expo-widgets');
  const output = join(scratchFolder(), 'runtime.js');
  const files = ['--entry-file', join(library, 'bundle/index.ts'), '--bundle-output', output];
  runNode(
    'expo/bin/cli',
    ['export:embed', '--platform', 'ios', '--dev', 'false', '--skip-server', ...files],
    {
      env: { EXPO_OVERRIDE_METRO_CONFIG: join(library, 'metro.config.js') },
    },
  );
  return read(output);
}

const nodesOf = (node) => (node?.props ? [node, ...[node.props.children].flat().flatMap(nodesOf)] : []);
const valuesOf = (node, prop) => nodesOf(node).flatMap(({ props }) => props[prop] ?? []);

test('the layouts run in the runtime of the iOS widget extension', async (t) => {
  const runtime = createContext({ console });
  runInContext(runtimeText(), runtime);
  const drawer = (layout) => (props, environment) => {
    runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
    return JSON.parse(JSON.stringify(runtime.__expoWidgetRender(props, environment)));
  };

  for (const isDev of [false, true]) {
    const build = isDev ? 'development' : 'release';

    await t.test(`the widget, in a ${build} build`, () => {
      const draw = drawer(layoutText('iosWidget.tsx', 'widgetLayout', isDev));
      const tiles = ['a', 'b', 'c'].map((name) => ({
        name,
        detail: '8 tracks',
        link: `eightahead://play/${name}`,
      }));
      const full = draw({ tiles, empty: EMPTY_WIDGET, colors }, {});
      assert.deepEqual(
        valuesOf(full, 'destination'),
        tiles.map((tile) => tile.link),
      );
      assert.deepEqual(
        valuesOf(draw({ tiles: [], empty: EMPTY_WIDGET, colors }, {}), 'text'),
        Object.values(EMPTY_WIDGET),
      );
      assert.equal(draw({}, {}).type, 'SpacerView');
    });

    await t.test(`the live activity, in a ${build} build`, () => {
      const draw = drawer(layoutText('iosActivity.tsx', 'activityLayout', isDev));
      const paused = {
        status: 'Paused',
        title: 'Warm-up',
        next: 'Next: Squats',
        outlook: '',
        countdown: null,
        stillClock: '0:40',
      };
      const playing = { ...paused, countdown: { startsAt: 1000, endsAt: 41_000 }, stillClock: '' };
      const stale = { ...playing, title: 'Tue Pump' };

      const live = draw({ current: playing, stale, colors }, { isStale: false });
      for (const region of ['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom']) {
        assert.deepEqual(valuesOf(live[region], 'timerInterval'), [{ lower: 1000, upper: 41_000 }]);
      }
      const wordsOf = (current, isStale) =>
        valuesOf(draw({ current, stale, colors }, { isStale }).banner, 'text');
      assert.deepEqual(wordsOf(paused, false), ['PAUSED', 'Warm-up', '0:40', 'Next: Squats']);
      assert.equal(wordsOf(playing, true)[1], 'Tue Pump');
    });
  }
});
