import { BPM_RANGE } from '../../constants/limits';
import { i18n } from '../../i18n';
import { findPresetsBySpokenName } from '../../services/playback/findPresetsBySpokenName';
import type { ShortcutHandlers, ShortcutReply } from '../../services/shortcuts/Shortcuts';
import { isInRange } from '../../utils/range';
import type { ToastContent } from '../../utils/showToast';
import { applyPreset, selectMetronome, setBpm } from '../slices/metronomeSlice';
import { startPlayback, stopPlayback } from '../slices/playbackSlice';
import { selectPresets } from '../slices/presetsSlice';
import type { AppStore } from '../store';

/**
 * Every reply is also a toast. A link has no spoken reply, and after a voice command the toast
 * replaces the one for the assistant's own interruption.
 */
export function createShortcutHandlers(
  store: AppStore,
  showToast: (content: ToastContent) => void,
): ShortcutHandlers {
  function replyWithToast(tone: ToastContent['tone'], message: string): ShortcutReply {
    showToast({ message, tone });
    return { isSuccess: tone !== 'error', message };
  }

  return {
    start(requestedBpm) {
      if (requestedBpm !== null) store.dispatch(setBpm(requestedBpm));
      store.dispatch(startPlayback({ kind: 'metronome' }));
      const { bpm } = selectMetronome(store.getState());
      if (requestedBpm === null || isInRange(requestedBpm, BPM_RANGE)) {
        return replyWithToast('success', i18n.t('shortcuts.started', { bpm }));
      }
      return replyWithToast('info', i18n.t('shortcuts.startedAtLimit', { bpm, ...BPM_RANGE }));
    },
    stop() {
      store.dispatch(stopPlayback());
      return replyWithToast('success', i18n.t('shortcuts.stopped'));
    },
    openPreset(name) {
      const [preset, ...otherMatches] = findPresetsBySpokenName(
        selectPresets(store.getState()),
        name,
      );
      if (!preset) return replyWithToast('error', i18n.t('shortcuts.presetNotFound', { name }));
      if (otherMatches.length > 0) {
        return replyWithToast('error', i18n.t('shortcuts.presetAmbiguous', { name }));
      }
      store.dispatch(applyPreset(preset));
      return replyWithToast('success', i18n.t('shortcuts.presetOpened', { name: preset.name }));
    },
    rejectLink: () => replyWithToast('error', i18n.t('shortcuts.invalidLink')),
  };
}
