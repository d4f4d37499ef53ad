import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { renderAudioFile } from '../../scripts/render/renderAudioFile';
import { decodeWav } from '../../src/services/audio/wav';
import { detectOnsets } from '../support/detectOnsets';

const directory = mkdtempSync(path.join(tmpdir(), 'kizami-render-'));
const statePath = path.join(directory, 'state.json');
const outputPath = path.join(directory, 'output.wav');

afterEach(() => rmSync(outputPath, { force: true }));
afterAll(() => rmSync(directory, { recursive: true }));

function renderPcm(args: string[]) {
  renderAudioFile([...args, '--output', outputPath]);
  return decodeWav(readFileSync(outputPath));
}

function renderState(fields: object, seconds: string) {
  writeFileSync(statePath, JSON.stringify(fields));
  return renderPcm(['--state', statePath, '--seconds', seconds]);
}

function getOnsetTimesMs(pcm: Int16Array) {
  return detectOnsets(pcm).map(({ seconds }) => Math.round(seconds * 1000));
}

test('the file lasts exactly --seconds', () => {
  expect(renderState({}, '9.5')).toHaveLength(456_000);
});

test.each([
  ['the defaults', {}, '2', [0, 500, 1000, 1500]],
  ['a meter', { num: 7, den: 8 }, '1', [0, 250, 500, 750]],
  ['beats that are off', { accents: ['off', 'accent', 'off', 'normal'] }, '2', [500, 1500]],
  ['swing', { subdivision: 'sixteenth', feel: 'swing' }, '0.6', [0, 150, 300, 400, 500]],
  [
    'a nested tuplet',
    { subdivision: 'nested', tupletNest: { outer: 2, inner: 5 } },
    '0.2',
    [0, 50, 100, 150],
  ],
  ['click drop', { num: 1, drop: { on: true } }, '3', [0, 500, 1500, 2000]],
  [
    'tempo build',
    { num: 1, build: { on: true, stepBpm: 30, everyBars: 1, targetBpm: 150 } },
    '1.5',
    [0, 500, 900, 1300],
  ],
  ['a polyrhythm', { bpm: 100, poly: { mode: 'rhythm' } }, '2', [0, 600, 800, 1200, 1600, 1800]],
  ['a polymeter', { poly: { mode: 'meter', meter2: { num: 7, den: 8 } } }, '1', [0, 250, 500, 750]],
  ['a modulation', { num: 1, modulation: { on: true, afterBars: 1 } }, '2.1', [0, 500, 1250, 2000]],
])('renders %s from frame 0', (_feature, fields, seconds, expectedTimesMs) => {
  expect(getOnsetTimesMs(renderState(fields, seconds))).toEqual(expectedTimesMs);
});

test('an exercise has its first beat at 0.1 s, after its grace strokes', () => {
  const pcm = renderPcm(['--exercise', 'drag', '--bpm', '60', '--seconds', '0.3']);

  expect(getOnsetTimesMs(pcm)).toEqual([40, 70, 100]);
});

test('--no-click lowers the level of a stroke on the beat', () => {
  const args = ['--exercise', 'single-stroke-roll', '--bpm', '60', '--seconds', '0.15'];

  const [onsetWithClick] = detectOnsets(renderPcm(args));
  const [onsetWithoutClick] = detectOnsets(renderPcm([...args, '--no-click']));

  expect(onsetWithoutClick?.level).toBeLessThan(Number(onsetWithClick?.level));
});

test('full-width arguments give the same file as ASCII ones', () => {
  const expectedPcm = renderPcm(['--exercise', 'flam', '--bpm', '400', '--seconds', '0.3']);

  const pcm = renderPcm(['--exercise', 'flam', '--bpm', '４００', '--seconds', '０．３　']);

  expect(pcm).toEqual(expectedPcm);
});

test.each([
  ['--seconds 1', '--state FILE.json or --exercise ID is required'],
  ['--exercise flam', '--seconds N is required'],
  ['--exercise flan --seconds 1', 'an id in src/data/exercises.json, received "flan"'],
  ['--exercise flam --seconds 0', '--seconds must be a number above 0'],
  ['--exercise flam --seconds ten', 'received "ten"'],
  ['--exercise flam --seconds 1e9', 'at most 36000'],
  ['--exercise flam --seconds 1 --bpm 401', '--bpm must be an integer from 20 to 400'],
  ['--exercise flam --seconds 1 --bpm 99.5', '--bpm must be an integer from 20 to 400'],
  ['--exercise flam --seconds 1 --tempo 90', "Unknown option '--tempo'"],
  ['--state a.json --seconds 1 --bpm 90', '--state cannot be combined with'],
  ['--state missing.json --seconds 1', 'missing.json: ENOENT'],
])('rejects "%s" and writes no file', (commandLine, expectedMessage) => {
  expect(() => renderPcm(commandLine.split(' '))).toThrow(expectedMessage);
  expect(existsSync(outputPath)).toBe(false);
});

test('refuses to overwrite the state file', () => {
  const args = ['--state', statePath, '--seconds', '1', '--output', statePath];

  expect(() => renderAudioFile(args)).toThrow('--output would overwrite the --state file');
});

test('the command prints a JSON syntax error as one line and exits with 1', () => {
  writeFileSync(statePath, '{\n  "bpm":\n}');
  const args = ['--state', statePath, '--seconds', '1', '--output', outputPath];

  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/renderAudio.ts', ...args],
    { encoding: 'utf8' },
  );

  expect(stderr).toMatch(/^render:audio: --state .*state\.json: .*JSON.*\n$/);
  expect(status).toBe(1);
});
