import { COUNTED_ROLL_EXERCISES } from './exercises/countedRolls';
import { DIDDLE_EXERCISES } from './exercises/diddles';
import { DRAG_EXERCISES } from './exercises/drags';
import { FLAM_EXERCISES } from './exercises/flams';
import {
  MIRRORED_EXERCISES,
  ONE_HAND_EXERCISES,
  WEAK_HAND_LEAD_EXERCISES,
} from './exercises/handBalance';
import { ODD_TUPLET_EXERCISES } from './exercises/oddTuplets';
import { PARADIDDLE_VARIATION_EXERCISES } from './exercises/paradiddleVariations';
import { ROLL_EXERCISES } from './exercises/rolls';
import { HERTA_EXERCISES, SPEED_BURST_EXERCISES } from './exercises/speed';
import type { CategorySource } from './sourceTypes';

/** Categories and their exercises are numbered in this order. */
export const CATEGORY_SOURCES: CategorySource[] = [
  {
    id: 'roll',
    title: { ja: 'ロール系', en: 'Rolls' },
    description: { ja: 'シングル、バズ、5〜17ストローク', en: 'Singles, buzz and 5 to 17 strokes' },
    exercises: [...ROLL_EXERCISES, ...COUNTED_ROLL_EXERCISES],
  },
  {
    id: 'diddle',
    title: { ja: 'パラディドル系', en: 'Paradiddles' },
    description: { ja: 'シングルとダブルの組み合わせ', en: 'Singles and doubles combined' },
    exercises: DIDDLE_EXERCISES,
  },
  {
    id: 'flam',
    title: { ja: 'フラム系', en: 'Flams' },
    description: { ja: '装飾音符ひとつ', en: 'One grace note' },
    exercises: FLAM_EXERCISES,
  },
  {
    id: 'drag',
    title: { ja: 'ドラッグ系', en: 'Drags' },
    description: { ja: '装飾音符ふたつ', en: 'Two grace notes' },
    exercises: DRAG_EXERCISES,
  },
  {
    id: 'one-hand',
    title: { ja: '片手練習', en: 'One Hand' },
    description: { ja: '片手ずつ音をそろえる', en: 'Even strokes, one hand at a time' },
    exercises: ONE_HAND_EXERCISES,
  },
  {
    id: 'weak-hand-lead',
    title: { ja: '逆の手スタート', en: 'Weak-Hand Lead' },
    description: { ja: '苦手な手から始める', en: 'Start with your weaker hand' },
    exercises: WEAK_HAND_LEAD_EXERCISES,
  },
  {
    id: 'mirrored',
    title: { ja: '左右対称の手順', en: 'Mirrored Sticking' },
    description: { ja: '2小節目で左右を入れ替える', en: 'The hands swap in bar two' },
    exercises: MIRRORED_EXERCISES,
  },
  {
    id: 'paradiddle-variation',
    title: { ja: 'パラディドル応用', en: 'Paradiddle Variations' },
    description: { ja: 'ダブルの位置をずらす', en: 'Move the double around' },
    exercises: PARADIDDLE_VARIATION_EXERCISES,
  },
  {
    id: 'odd-tuplet',
    title: { ja: '5連符・7連符', en: 'Fives and Sevens' },
    description: { ja: '奇数の連符を均等に', en: 'Even quintuplets and septuplets' },
    exercises: ODD_TUPLET_EXERCISES,
  },
  {
    id: 'herta',
    title: { ja: 'ハータ', en: 'Hertas' },
    description: { ja: '速い2打から始まる4打', en: 'Two fast strokes, then two slow' },
    exercises: HERTA_EXERCISES,
  },
  {
    id: 'speed-burst',
    title: { ja: 'スピードバースト', en: 'Speed Bursts' },
    description: { ja: '短い区間だけ倍の速さで', en: 'Short runs at double speed' },
    exercises: SPEED_BURST_EXERCISES,
  },
];
