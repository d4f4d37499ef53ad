import { parseStateJson } from '../../scripts/render/parseStateJson';
import { DEFAULT_METRONOME_STATE } from '../../src/constants/defaultMetronomeState';

test('an empty object gives the default state', () => {
  expect(parseStateJson('{}')).toEqual(DEFAULT_METRONOME_STATE);
});

test('a meter derives its grouping and accents', () => {
  expect(parseStateJson('{"num":7,"den":8}')).toMatchObject({
    grouping: [2, 2, 3],
    accents: ['accent', 'normal', 'accent', 'normal', 'accent', 'normal', 'normal'],
  });
});

test('a grouping derives its accents', () => {
  const { accents } = parseStateJson('{"num":5,"den":8,"grouping":[3,2]}');

  expect(accents).toEqual(['accent', 'normal', 'normal', 'accent', 'normal']);
});

test('explicit accents override derived ones', () => {
  expect(parseStateJson('{"num":2,"accents":["off","accent"]}').accents).toEqual(['off', 'accent']);
});

test('a nested object keeps the defaults of its omitted fields', () => {
  const { drop } = parseStateJson('{"drop":{"on":true}}');

  expect(drop).toEqual({ on: true, playBars: 2, muteBars: 1 });
});

test('accepts a byte order mark', () => {
  expect(parseStateJson('\uFEFF{"bpm":133}').bpm).toBe(133);
});

test('accepts full-width digits', () => {
  expect(parseStateJson('{"bpm":１３３}').bpm).toBe(133);
});

test.each([
  ['[]', 'expected a JSON object'],
  ['{"bmp":90}', 'bmp: unknown field'],
  ['{"drop":{"bars":2}}', 'drop.bars: unknown field'],
  ['{"bpm":401}', /^bpm: .*400/],
  ['{"num":1e9}', /^num: .*32/],
  ['{"grouping":[1e9]}', /^grouping\.0: .*32/],
  ['{"volumes":{"sub":2}}', /^volumes\.sub: /],
  ['{"num":7,"grouping":[2,2]}', 'grouping must sum to num'],
  ['{"subdivision":"nested","tupletNest":{"outer":9,"inner":8}}', /tupletNest.*64/],
  ['{"bpm":300,"modulation":{"on":true,"toNote":"eighth"}}', /^modulation: .*received 600/],
])('rejects %s', (jsonText, expectedMessage) => {
  expect(() => parseStateJson(jsonText)).toThrow(expectedMessage);
});
