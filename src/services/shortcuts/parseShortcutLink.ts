import { parseTypedInteger } from '../../utils/parseTypedInteger';
import type { ShortcutCommand } from './ShortcutCommand';

/** Captures the action and the query of `kizami://action/?query#fragment`. */
const LINK_PATTERN = /^kizami:\/*([^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/i;

const REJECT_LINK: ShortcutCommand = { type: 'rejectLink' };

function parseStartQuery(query: string): ShortcutCommand {
  if (query === '') return { type: 'start' };
  // A misspelt parameter is rejected too, because it would silently start at the stored tempo.
  const bpm = parseTypedInteger(new URLSearchParams(query).get('bpm') ?? '');
  return bpm === null ? REJECT_LINK : { type: 'start', bpm };
}

function parsePresetQuery(query: string): ShortcutCommand {
  const name = new URLSearchParams(query).get('name')?.trim() ?? '';
  return name === '' ? REJECT_LINK : { type: 'openPreset', name };
}

/** Returns null for a link that only opens the app. */
export function parseShortcutLink(url: string): ShortcutCommand | null {
  const [, action = '', query = ''] = LINK_PATTERN.exec(url) ?? [];
  switch (action.toLowerCase()) {
    case '':
    case 'expo-development-client':
      return null;
    case 'start':
      return parseStartQuery(query);
    case 'stop':
      return { type: 'stop' };
    case 'preset':
      return parsePresetQuery(query);
    default:
      return REJECT_LINK;
  }
}
