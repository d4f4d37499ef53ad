export function PolyScreen(): null {
  return null;
}
