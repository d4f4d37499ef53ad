import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { BPM_RANGE } from '../../src/constants/limits';

// No compiler checks the names that TypeScript, Swift, Kotlin and the string catalogues share.

const ROOT_DIRECTORY = path.join(__dirname, '../..');

function readSources(directory: string, suffix: string) {
  const directoryPath = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => readFileSync(path.join(directoryPath, fileName), 'utf8'))
    .join('\n');
}

/** Returns the distinct first captures of `pattern`, sorted. */
function findCaptures(source: string, pattern: RegExp) {
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))].sort();
}

function readPhrases(language: string): string[] {
  const { strings } = JSON.parse(readSources('modules/intents', 'AppShortcuts.xcstrings'));
  return Object.values(strings).flatMap((entry) => entry.localizations[language].stringSet.values);
}

function readJapaneseKeys(directory: string) {
  const { strings } = JSON.parse(readSources(directory, 'Localizable.xcstrings'));
  return Object.keys(strings)
    .filter((key) => strings[key].localizations?.ja)
    .sort();
}

describe.each([
  ['modules/audio-session', '.swift'],
  ['modules/audio-session', '.kt'],
  ['modules/intents', '.swift'],
  ['modules/launcher-shortcuts', '.kt'],
  ['modules/playback-service', '.kt'],
  ['modules/watch-link', '.swift'],
])('%s (%s)', (directory, extension) => {
  const declaration = readSources(directory, 'index.ts');
  const definition = readSources(directory, extension);

  test('has the module name that TypeScript requires', () => {
    expect(findCaptures(definition, /\bName\("(\w+)"\)/g)).toEqual(
      findCaptures(declaration, />\(\s*'(\w+)'/g),
    );
  });

  test('defines the functions that TypeScript declares', () => {
    expect(findCaptures(definition, /Function(?:<Unit>)?\("(\w+)"\)/g)).toEqual(
      findCaptures(declaration, /^ {2}(\w+)\(/gm),
    );
  });

  test('sends the events that TypeScript declares', () => {
    expect(findCaptures(definition, /(?:Events|sendEvent)\("(\w+)"/g)).toEqual(
      findCaptures(declaration, /^ {2}(on\w+):/gm),
    );
  });
});

describe('Siri phrases', () => {
  const swiftSource = readSources('modules/intents', '.swift');

  test('the catalogue lists the phrases of the Swift source', () => {
    const phrases = findCaptures(swiftSource, /"(.*applicationName.*)"/g).map((phrase) =>
      phrase.replace(/\\\(\\?\.\$?(\w+)\)/g, '$${$1}'),
    );

    expect(readPhrases('en').sort()).toEqual(phrases.sort());
  });

  test('each Japanese phrase has the placeholders of its English phrase', () => {
    const findPlaceholders = (phrase: string) => findCaptures(phrase, /\$\{(\w+)\}/g);

    expect(readPhrases('ja').map(findPlaceholders)).toEqual(
      readPhrases('en').map(findPlaceholders),
    );
  });

  test('the suggested tempos are the range of the app', () => {
    expect(swiftSource).toContain(`(${BPM_RANGE.min}...${BPM_RANGE.max})`);
  });
});

test.each([
  [
    'modules/intents',
    /(?:[tT]itle:|[dD]ialog:|Resource:|Resource =|Representation =) "([A-Z].*?)"/g,
  ],
  ['targets/watch', /Text\("(.*?)"/g],
])('every text in %s has a Japanese translation', (directory, textPattern) => {
  expect(readJapaneseKeys(directory)).toEqual(
    findCaptures(readSources(directory, '.swift'), textPattern),
  );
});
