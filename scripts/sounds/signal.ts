import { FRAMES_PER_SECOND } from '../../src/services/audio/pcm';

/** One value for each frame, where 1 is full scale. */
export type Signal = Float64Array;

/** A second-order Butterworth filter. */
function applyFilter(signal: Signal, type: 'lowPass' | 'highPass', cutoffHz: number): Signal {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / FRAMES_PER_SECOND);
  const a0 = 1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2;
  const a1 = (2 * (warpedCutoff ** 2 - 1)) / a0;
  const a2 = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) / a0;
  const b0 = (type === 'lowPass' ? warpedCutoff ** 2 : 1) / a0;
  const b1 = (type === 'lowPass' ? 2 : -2) * b0;
  let firstDelay = 0;
  let secondDelay = 0;
  return signal.map((input) => {
    const output = b0 * input + firstDelay;
    firstDelay = b1 * input - a1 * output + secondDelay;
    secondDelay = b0 * input - a2 * output;
    return output;
  });
}

export function applyBandPass(signal: Signal, lowHz: number, highHz: number): Signal {
  return applyFilter(applyFilter(signal, 'highPass', lowHz), 'lowPass', highHz);
}

export function getEnergy(signal: Signal): number {
  return signal.reduce((energy, value) => energy + value * value, 0);
}

export function getPeak(signal: Signal): number {
  return signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}
