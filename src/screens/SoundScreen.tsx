export function SoundScreen(): null {
  return null;
}
