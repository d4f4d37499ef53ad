import { Asset } from 'expo-asset';
import beepAccent from '../../../../assets/sounds/beep-accent.wav';
import beepBeat from '../../../../assets/sounds/beep-beat.wav';
import beepDownbeat from '../../../../assets/sounds/beep-downbeat.wav';
import beepSubdivision from '../../../../assets/sounds/beep-subdivision.wav';
import clavesAccent from '../../../../assets/sounds/claves-accent.wav';
import clavesBeat from '../../../../assets/sounds/claves-beat.wav';
import clavesDownbeat from '../../../../assets/sounds/claves-downbeat.wav';
import clavesSubdivision from '../../../../assets/sounds/claves-subdivision.wav';
import countInStick from '../../../../assets/sounds/countIn-stick.wav';
import cowbellAccent from '../../../../assets/sounds/cowbell-accent.wav';
import cowbellBeat from '../../../../assets/sounds/cowbell-beat.wav';
import cowbellDownbeat from '../../../../assets/sounds/cowbell-downbeat.wav';
import cowbellSubdivision from '../../../../assets/sounds/cowbell-subdivision.wav';
import hiHatAccent from '../../../../assets/sounds/hiHat-accent.wav';
import hiHatBeat from '../../../../assets/sounds/hiHat-beat.wav';
import hiHatDownbeat from '../../../../assets/sounds/hiHat-downbeat.wav';
import hiHatSubdivision from '../../../../assets/sounds/hiHat-subdivision.wav';
import polyBeat from '../../../../assets/sounds/poly-beat.wav';
import polyDownbeat from '../../../../assets/sounds/poly-downbeat.wav';
import rimAccent from '../../../../assets/sounds/rim-accent.wav';
import rimBeat from '../../../../assets/sounds/rim-beat.wav';
import rimDownbeat from '../../../../assets/sounds/rim-downbeat.wav';
import rimSubdivision from '../../../../assets/sounds/rim-subdivision.wav';
import strokeAccentL from '../../../../assets/sounds/stroke-accent-L.wav';
import strokeAccentR from '../../../../assets/sounds/stroke-accent-R.wav';
import strokeBuzzL from '../../../../assets/sounds/stroke-buzz-L.wav';
import strokeBuzzR from '../../../../assets/sounds/stroke-buzz-R.wav';
import strokeDragL from '../../../../assets/sounds/stroke-drag-L.wav';
import strokeDragR from '../../../../assets/sounds/stroke-drag-R.wav';
import strokeFlamL from '../../../../assets/sounds/stroke-flam-L.wav';
import strokeFlamR from '../../../../assets/sounds/stroke-flam-R.wav';
import strokeRollL from '../../../../assets/sounds/stroke-roll-L.wav';
import strokeRollR from '../../../../assets/sounds/stroke-roll-R.wav';
import strokeTapL from '../../../../assets/sounds/stroke-tap-L.wav';
import strokeTapR from '../../../../assets/sounds/stroke-tap-R.wav';
import woodblockAccent from '../../../../assets/sounds/woodblock-accent.wav';
import woodblockBeat from '../../../../assets/sounds/woodblock-beat.wav';
import woodblockDownbeat from '../../../../assets/sounds/woodblock-downbeat.wav';
import woodblockSubdivision from '../../../../assets/sounds/woodblock-subdivision.wav';
import type { SampleId } from '../../../types/sound';

/** Metro bundles only the assets that a static import names. */
const MODULE_IDS: Record<SampleId, number> = {
  'woodblock-downbeat': woodblockDownbeat,
  'woodblock-accent': woodblockAccent,
  'woodblock-beat': woodblockBeat,
  'woodblock-subdivision': woodblockSubdivision,
  'beep-downbeat': beepDownbeat,
  'beep-accent': beepAccent,
  'beep-beat': beepBeat,
  'beep-subdivision': beepSubdivision,
  'cowbell-downbeat': cowbellDownbeat,
  'cowbell-accent': cowbellAccent,
  'cowbell-beat': cowbellBeat,
  'cowbell-subdivision': cowbellSubdivision,
  'claves-downbeat': clavesDownbeat,
  'claves-accent': clavesAccent,
  'claves-beat': clavesBeat,
  'claves-subdivision': clavesSubdivision,
  'rim-downbeat': rimDownbeat,
  'rim-accent': rimAccent,
  'rim-beat': rimBeat,
  'rim-subdivision': rimSubdivision,
  'hiHat-downbeat': hiHatDownbeat,
  'hiHat-accent': hiHatAccent,
  'hiHat-beat': hiHatBeat,
  'hiHat-subdivision': hiHatSubdivision,
  'poly-downbeat': polyDownbeat,
  'poly-beat': polyBeat,
  'countIn-stick': countInStick,
  'stroke-tap-R': strokeTapR,
  'stroke-tap-L': strokeTapL,
  'stroke-accent-R': strokeAccentR,
  'stroke-accent-L': strokeAccentL,
  'stroke-flam-R': strokeFlamR,
  'stroke-flam-L': strokeFlamL,
  'stroke-drag-R': strokeDragR,
  'stroke-drag-L': strokeDragL,
  'stroke-buzz-R': strokeBuzzR,
  'stroke-buzz-L': strokeBuzzL,
  'stroke-roll-R': strokeRollR,
  'stroke-roll-L': strokeRollL,
};

export function getSampleAsset(sampleId: SampleId): Asset {
  return Asset.fromModule(MODULE_IDS[sampleId]);
}
