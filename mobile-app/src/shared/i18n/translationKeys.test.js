import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from './locales/en';

const SOURCE_DIRECTORY = path.resolve(expect.getState().testPath, '../../..');
const NAMESPACES = Object.keys(en).join('|');
// Any string that starts with a namespace is a key, whether or not it is passed to t() directly.
const KEY_LITERAL = new RegExp(
  `['"\`]((?:${NAMESPACES})\\.(?:[\\w.]|\\$\\{[^}]+\\})+)(?<!\\.)['"\`]`,
  'g',
);

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

function listKeyLiterals() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!\.test)\.jsx?$/.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => [...source.matchAll(KEY_LITERAL)].map(([, literal]) => literal));
}

/** A template's placeholders match anything, and a plural or context suffix may follow. */
function createKeyPattern(literal) {
  const pattern = literal
    .split(/\$\{[^}]+\}/)
    .map((part) => part.replaceAll('.', '\\.'))
    .join('.+');
  return new RegExp(`^${pattern}(_\\w+)?$`);
}

const keys = listKeys(en);
const usages = [...new Set(listKeyLiterals())].map((literal) => ({
  literal,
  pattern: createKeyPattern(literal),
}));

it('defines every key that the source uses', () => {
  const undefinedUsages = usages.filter(({ pattern }) => !keys.some((key) => pattern.test(key)));
  expect(undefinedUsages.map(({ literal }) => literal)).toEqual([]);
});

it('uses every key that is defined', () => {
  expect(keys.filter((key) => !usages.some(({ pattern }) => pattern.test(key)))).toEqual([]);
});

it('defines the plural form of every singular key', () => {
  const pluralKeys = keys
    .filter((key) => key.endsWith('_one'))
    .map((key) => key.replace(/_one$/, '_other'));
  expect(keys).toEqual(expect.arrayContaining(pluralKeys));
});
