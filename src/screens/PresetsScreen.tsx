export function PresetsScreen(): null {
  return null;
}
