import fc from 'fast-check';
import { parseShortcutLink } from '../../../src/services/shortcuts/parseShortcutLink';

test.each([
  ['kizami://start?bpm=96', 96],
  ['kizami://start?bpm=１２０', 120],
  ['kizami://start?bpm=%EF%BC%91%EF%BC%92%EF%BC%90', 120],
  ['kizami://start?bpm=%20120%20', 120],
  ['kizami://start?bpm=120.0', 120],
  ['kizami://start/?bpm=96', 96],
  ['kizami:///start?bpm=96', 96],
  ['KIZAMI://Start?bpm=96', 96],
  ['kizami://start?source=nfc&bpm=96#top', 96],
])('reads the tempo of %s', (url, bpm) => {
  expect(parseShortcutLink(url)).toEqual({ type: 'start', bpm });
});

test('leaves an out-of-range tempo for the handler to clamp', () => {
  expect(parseShortcutLink('kizami://start?bpm=500')).toEqual({ type: 'start', bpm: 500 });
});

test('reads a start link without a tempo', () => {
  expect(parseShortcutLink('kizami://start')).toEqual({ type: 'start' });
});

test('reads a stop link', () => {
  expect(parseShortcutLink('kizami://stop')).toEqual({ type: 'stop' });
});

test.each([
  ['kizami://preset?name=Warmup', 'Warmup'],
  ['kizami://preset?name=変拍子', '変拍子'],
  ['kizami://preset?name=%E5%A4%89%E6%8B%8D%E5%AD%90', '変拍子'],
  ['kizami://preset?name=R%26B%207/8', 'R&B 7/8'],
  ['kizami://preset?name=Slow+shuffle', 'Slow shuffle'],
  ['kizami://preset?name=Swing%2060%', 'Swing 60%'],
])('reads the preset name of %s', (url, name) => {
  expect(parseShortcutLink(url)).toEqual({ type: 'openPreset', name });
});

test.each([
  'kizami://start?bpm=fast',
  'kizami://start?bpm=',
  'kizami://start?bpm=1e2',
  'kizami://start?bmp=96',
  'kizami://start/96',
  'kizami://preset',
  'kizami://preset?name=%20',
  'kizami://delete?name=Warmup',
])('rejects %s', (url) => {
  expect(parseShortcutLink(url)).toEqual({ type: 'rejectLink' });
});

test.each([
  'kizami://',
  'kizami://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  'exp+kizami://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
])('ignores %s', (url) => {
  expect(parseShortcutLink(url)).toBeNull();
});

test('reads back any percent-encoded preset name', () => {
  const names = fc.string({ unit: 'grapheme' }).map((text) => `a${text}z`);

  fc.assert(
    fc.property(names, (name) => {
      const url = `kizami://preset?name=${encodeURIComponent(name)}`;
      expect(parseShortcutLink(url)).toEqual({ type: 'openPreset', name });
    }),
    { seed: 1 },
  );
});
