import { common } from './common';
import { home } from './home';
import { log } from './log';
import { meter } from './meter';
import { native } from './native';
import { notation } from './notation';
import { playback } from './playback';
import { poly } from './poly';
import { practice } from './practice';
import { presets } from './presets';
import { settings } from './settings';
import { shortcuts } from './shortcuts';
import { sound } from './sound';
import { storage } from './storage';
import { training } from './training';

export const ja = {
  common,
  home,
  log,
  meter,
  native,
  notation,
  playback,
  poly,
  practice,
  presets,
  settings,
  shortcuts,
  sound,
  storage,
  training,
};
