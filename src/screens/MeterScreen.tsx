export function MeterScreen(): null {
  return null;
}
