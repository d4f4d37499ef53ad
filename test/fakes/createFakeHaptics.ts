import type { Haptics, ImpactStrength } from '../../src/services/haptics/Haptics';

export interface Impact {
  strength: ImpactStrength;
  monotonicMs: number;
}

export interface FakeHaptics extends Haptics {
  getImpacts: () => Impact[];
}

export function createFakeHaptics(): FakeHaptics {
  const impacts: Impact[] = [];
  return {
    playImpact(strength) {
      impacts.push({ strength, monotonicMs: performance.now() });
    },
    getImpacts: () => [...impacts],
  };
}
