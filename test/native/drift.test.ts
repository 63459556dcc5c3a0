import ts from 'typescript';
import { colors } from '../../src/theme';
import { nativeFiles, read } from './project';

const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));
const namesIn = (text, pattern) => [...new Set(matches(text, pattern).flat())].sort();
const sourceOf = (pattern) =>
  nativeFiles(pattern)
    .map((path) => read(path))
    .join('\n');

function declarationsIn(path) {
  const { statements } = ts.createSourceFile(path, read(path), ts.ScriptTarget.Latest, true);
  const types = statements.filter(
    (node) => ts.isInterfaceDeclaration(node) || ts.isTypeAliasDeclaration(node),
  );
  return Object.fromEntries(types.map((node) => [node.name.text, node]));
}

/** An interface as its fields, with their types as Swift spells them; a union as its words. */
function shapeOf(declaration) {
  if (!declaration.members) return namesIn(declaration.getText(), /'([\w-]+)'/g);
  const spelt = ({ type, questionToken }) =>
    type
      .getText()
      .replace(
        /\b(string|number|boolean)\b/,
        (name) => ({ string: 'String', number: 'Double', boolean: 'Bool' })[name],
      )
      .replace(/(\w+)\[\]/, '[$1]')
      .replace(' | null', '?') + (questionToken ? '?' : '');
  return Object.fromEntries(declaration.members.map((member) => [member.name.text, spelt(member)]));
}

function nativeShapes(source) {
  const shape = (kind, body) =>
    kind === 'enum'
      ? namesIn(body.replace('case', ''), /(\w+)/g)
      : Object.fromEntries(matches(body.replaceAll('Boolean', 'Bool'), /(?:let|var) (\w+): (\S+)/g));
  const declarations = matches(source, /^(struct|enum|class) (\w+) ?:.*\{\n([^]*?)^\}/gm);
  return Object.fromEntries(declarations.map(([kind, name, body]) => [name, shape(kind, body)]));
}

describe('the watch', () => {
  const { ActivityContent, WatchStatus, ...sent } = declarationsIn('src/types/companions.ts');

  test('reads and writes the shapes that TypeScript does', () => {
    const expected = Object.entries(sent).map(([name, declaration]) => [name, shapeOf(declaration)]);
    expect(nativeShapes(read('native/watch/Messages.swift'))).toEqual(Object.fromEntries(expected));
  });

  test('has the statuses that Settings knows', () => {
    expect(nativeShapes(sourceOf(/WatchRelay/)).WatchStatus).toEqual(shapeOf(WatchStatus));
  });

  test('and the phone open the envelopes that the other sends', () => {
    const [watch, phone] = [sourceOf(/PhoneLink/), sourceOf(/WatchRelay/)];
    for (const [sender, receiver] of [
      [watch, phone],
      [phone, watch],
    ]) {
      const [key] = namesIn(receiver, /message\["(\w+)"\]/g);
      expect(sender).toContain(`["${key}": `);
    }
  });

  test('is in the colours of the theme', () => {
    const palette = matches(read('native/watch/Palette.swift'), /let (\w+) = Color\(rgb: 0x(\w+)\)/g);
    expect(palette).not.toEqual([]);
    for (const [name, hex] of palette)
      expect(`#${hex}`).toBe(colors[name.replace(/[A-Z]/, '-$&').toLowerCase()]);
  });
});

test.each([
  ['ClassSession', 'swift', 'class-session', 'SessionEvents'],
  ['ClassSession', 'kt', 'class-session', 'SessionEvents'],
  ['DeviceFiles', 'swift', 'device-files', null],
  ['DeviceFiles', 'kt', 'device-files', null],
  ['WatchLink', 'swift', 'watch-link', 'WatchEvents'],
])('%s in .%s has the functions and events of its bridge', (name, extension, folder, eventsType) => {
  const bridge = declarationsIn(`native/${folder}/index.ts`);
  const membersOf = (type) =>
    bridge[type].members
      .filter(({ questionToken: isIosOnly }) => !isIosOnly || extension === 'swift')
      .map((member) => member.name.text)
      .filter((member) => member !== 'addListener')
      .sort();
  const events = eventsType ? membersOf(eventsType) : [];
  const source = sourceOf(new RegExp(`${name}Module\\.${extension}$`));
  expect(source).toContain(`Name("${name}")`);
  expect(namesIn(source, /Function\("(\w+)"\)/g)).toEqual(membersOf(name));
  expect(namesIn(/Events\(.*/.exec(source)?.[0] ?? '', /"(\w+)"/g)).toEqual(events);
  expect(namesIn(source, /"(on[A-Z]\w+)"/g)).toEqual(events);
});

describe('the class session', () => {
  const { SessionCard, SessionCommand, SessionInterruption, ClaimAnswer } = declarationsIn(
    'native/class-session/index.ts',
  );
  const without = (declaration, word) => shapeOf(declaration).filter((each) => each !== word);

  test('has the card, commands and reasons of its bridge in Swift, which cannot tell a call', () => {
    expect(nativeShapes(sourceOf(/LockScreen\.swift/)).SessionCard).toEqual(shapeOf(SessionCard));
    expect(namesIn(sourceOf(/LockScreen\.swift/), /named: "(\w+)"/g)).toEqual(shapeOf(SessionCommand));
    expect(namesIn(sourceOf(/class-session.*swift/), /(?:onLost\?|interrupt)\("([\w-]+)"/g)).toEqual(
      without(SessionInterruption, 'call'),
    );
    expect(namesIn(sourceOf(/SoundClaim\.swift/), /return "(\w+)"/g)).toEqual(shapeOf(ClaimAnswer));
  });

  test('has them in Kotlin, where no player is lost', () => {
    const player = sourceOf(/CardPlayer\.kt/);
    expect(nativeShapes(player).SessionCard).toEqual(shapeOf(SessionCard));
    expect(namesIn(player, /(?:"type" to|\)|else) "(\w+)"/g)).toEqual(shapeOf(SessionCommand));
    expect(namesIn(sourceOf(/SoundClaim\.kt/), /"([a-z-]+)"/g)).toEqual(
      without(SessionInterruption, 'player-lost'),
    );
    expect(namesIn(sourceOf(/ClassSessionModule\.kt/), /claim\(\)\) "(\w+)" else "(\w+)"/g)).toEqual(
      without(ClaimAnswer, 'background'),
    );
  });
});
