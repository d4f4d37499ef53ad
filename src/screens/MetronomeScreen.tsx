export function MetronomeScreen(): null {
  return null;
}
