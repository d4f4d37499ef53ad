import {
  createSoundPreviewTimeline,
  SOUND_PREVIEW_SECONDS,
} from '../../src/rhythm/soundPreviewTimeline';

const VOLUMES = { accent: 0.9, beat: 0.6, sub: 0.3 };

test('plays the accent, subdivision and beat of the set at their volumes', () => {
  expect(createSoundPreviewTimeline('cowbell', VOLUMES).getSoundEvents(0, 0.5)).toMatchObject([
    { sampleId: 'cowbell-downbeat', gain: 0.9 },
    { sampleId: 'cowbell-subdivision', gain: 0.3 },
    { sampleId: 'cowbell-beat', gain: 0.6 },
  ]);
});

test('is silent after its one bar', () => {
  const timeline = createSoundPreviewTimeline('cowbell', VOLUMES);

  expect(timeline.getSoundEvents(SOUND_PREVIEW_SECONDS, 60)).toEqual([]);
});
