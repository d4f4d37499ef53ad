import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_METRONOME_STATE } from '../../constants/defaultMetronomeState';
import {
  BAR_COUNT_RANGE,
  BUILD_STEP_RANGE,
  NUMERATOR_RANGE,
  POLYRHYTHM_RANGE,
  SWING_PCT_RANGE,
} from '../../constants/limits';
import { getInitialAccentPattern, getNextAccentLevel } from '../../rhythm/accentLevels';
import {
  getAccentGridSize,
  isAccentPracticeOn,
  remapAccentPattern,
} from '../../rhythm/accentPattern';
import { getDefaultGrouping, getGroupingAccents, isGroupingValid } from '../../rhythm/grouping';
import { getModulationPreview } from '../../rhythm/modulation';
import { DEFAULT_TUPLET_NEST, isTupletNestValid } from '../../rhythm/subdivision';
import { clampBpm } from '../../rhythm/tempo';
import type {
  ClickDrop,
  Feel,
  Meter,
  MetronomeState,
  Modulation,
  Poly,
  SoundSet,
  Subdivision,
  TempoBuild,
  TupletNest,
  Volumes,
} from '../../types/metronome';
import type { Preset } from '../../types/userData';
import { clampToRange, roundToRange } from '../../utils/range';
import { resetAllData } from '../resetAllData';

/** Applies `changes` that can alter the sounding grid, and fits the accent pattern to the result. */
function applyGridChanges(state: MetronomeState, changes: Partial<MetronomeState>): void {
  const previousSize = getAccentGridSize(state);
  Object.assign(state, changes);
  const size = getAccentGridSize(state);
  const isResized =
    size.beatCount !== previousSize.beatCount ||
    size.subdivisionCount !== previousSize.subdivisionCount;
  if (isResized && isAccentPracticeOn(state)) {
    state.accentPattern = remapAccentPattern(state.accentPattern, previousSize, size);
  }
}

function clampMeter({ num, den }: Meter): Meter {
  return { num: roundToRange(num, NUMERATOR_RANGE), den };
}

/** A number outside its range is clamped. Any other illegal payload leaves the state unchanged. */
export const metronomeSlice = createSlice({
  name: 'metronome',
  initialState: DEFAULT_METRONOME_STATE,
  reducers: {
    setBpm(state, { payload: bpm }: PayloadAction<number>) {
      if (!Number.isNaN(bpm)) state.bpm = clampBpm(bpm);
    },
    setMeter(state, { payload: changes }: PayloadAction<Partial<Meter>>) {
      const meter = clampMeter({ num: state.num, den: state.den, ...changes });
      if (meter.num === state.num && meter.den === state.den) return;
      const grouping = getDefaultGrouping(meter);
      applyGridChanges(state, { ...meter, grouping, accents: getGroupingAccents(grouping) });
    },
    setGrouping(state, { payload: grouping }: PayloadAction<number[]>) {
      if (!isGroupingValid(grouping, state.num)) return;
      state.grouping = grouping;
      state.accents = getGroupingAccents(grouping);
    },
    cycleAccent(state, { payload: beatIndex }: PayloadAction<number>) {
      const level = state.accents[beatIndex];
      if (level !== undefined) state.accents[beatIndex] = getNextAccentLevel(level);
    },
    setSubdivision(state, { payload: subdivision }: PayloadAction<Subdivision>) {
      const tupletNest =
        subdivision === 'nested' ? (state.tupletNest ?? DEFAULT_TUPLET_NEST) : null;
      applyGridChanges(state, { subdivision, tupletNest });
    },
    setTupletNest(state, { payload: tupletNest }: PayloadAction<TupletNest>) {
      if (!isTupletNestValid(tupletNest)) return;
      applyGridChanges(state, { subdivision: 'nested', tupletNest });
    },
    setFeel(state, { payload: feel }: PayloadAction<Feel>) {
      applyGridChanges(state, { feel });
    },
    setSwingPct(state, { payload: swingPct }: PayloadAction<number>) {
      state.swingPct = roundToRange(swingPct, SWING_PCT_RANGE);
    },
    updateDrop(state, { payload: changes }: PayloadAction<Partial<ClickDrop>>) {
      const { on, playBars, muteBars } = { ...state.drop, ...changes };
      state.drop = {
        on,
        playBars: roundToRange(playBars, BAR_COUNT_RANGE),
        muteBars: roundToRange(muteBars, BAR_COUNT_RANGE),
      };
    },
    updateBuild(state, { payload: changes }: PayloadAction<Partial<TempoBuild>>) {
      const { on, stepBpm, everyBars, targetBpm } = { ...state.build, ...changes };
      state.build = {
        on,
        stepBpm: roundToRange(stepBpm, BUILD_STEP_RANGE),
        everyBars: roundToRange(everyBars, BAR_COUNT_RANGE),
        targetBpm: clampBpm(targetBpm),
      };
    },
    setAccentPractice(state, { payload: isOn }: PayloadAction<boolean>) {
      if (isOn === isAccentPracticeOn(state)) return;
      state.accentPattern = isOn ? getInitialAccentPattern(state) : [];
    },
    toggleAccentCell(state, { payload: cellIndex }: PayloadAction<number>) {
      const isAccented = state.accentPattern[cellIndex];
      if (isAccented !== undefined) state.accentPattern[cellIndex] = !isAccented;
    },
    updatePoly(state, { payload: changes }: PayloadAction<Partial<Poly>>) {
      const { mode, a, b, meter2 } = { ...state.poly, ...changes };
      const poly = {
        mode,
        a: roundToRange(a, POLYRHYTHM_RANGE),
        b: roundToRange(b, POLYRHYTHM_RANGE),
        meter2: clampMeter(meter2),
      };
      applyGridChanges(state, { poly });
    },
    setModulation(state, { payload }: PayloadAction<Modulation>) {
      const modulation = {
        ...payload,
        afterBars: roundToRange(payload.afterBars, BAR_COUNT_RANGE),
      };
      if (modulation.on && !getModulationPreview({ ...state, modulation }).isValid) return;
      state.modulation = modulation;
    },
    setSoundSet(state, { payload: soundSet }: PayloadAction<SoundSet>) {
      state.soundSet = soundSet;
    },
    setVolume(state, { payload }: PayloadAction<{ channel: keyof Volumes; volume: number }>) {
      state.volumes[payload.channel] = clampToRange(payload.volume, { min: 0, max: 1 });
    },
    setHapticsPhone(state, { payload: isOn }: PayloadAction<boolean>) {
      state.hapticsPhone = isOn;
    },
    setHapticsWatch(state, { payload: isOn }: PayloadAction<boolean>) {
      state.hapticsWatch = isOn;
    },
    setLiveStatus(state, { payload: isOn }: PayloadAction<boolean>) {
      state.liveStatus = isOn;
    },
    restoreMetronome(_state, { payload: restoredState }: PayloadAction<MetronomeState>) {
      return restoredState;
    },
    /** Haptics and live status belong to the device, so a preset does not change them. */
    applyPreset(state, { payload: preset }: PayloadAction<Preset>) {
      const { hapticsPhone, hapticsWatch, liveStatus } = state;
      return { ...preset.state, hapticsPhone, hapticsWatch, liveStatus };
    },
  },
  extraReducers: (builder) => {
    builder.addCase(resetAllData, () => DEFAULT_METRONOME_STATE);
  },
  selectors: {
    selectMetronome: (state) => state,
  },
});

export const {
  setBpm,
  setMeter,
  setGrouping,
  cycleAccent,
  setSubdivision,
  setTupletNest,
  setFeel,
  setSwingPct,
  updateDrop,
  updateBuild,
  setAccentPractice,
  toggleAccentCell,
  updatePoly,
  setModulation,
  setSoundSet,
  setVolume,
  setHapticsPhone,
  setHapticsWatch,
  setLiveStatus,
  restoreMetronome,
  applyPreset,
} = metronomeSlice.actions;

export const { selectMetronome } = metronomeSlice.selectors;
