import type { KeepAwake } from '../../src/services/keepAwake/KeepAwake';

export interface FakeKeepAwake extends KeepAwake {
  isScreenAwake: () => boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  let isScreenAwake = false;
  return {
    setScreenAwake(isAwake) {
      isScreenAwake = isAwake;
    },
    isScreenAwake: () => isScreenAwake,
  };
}
