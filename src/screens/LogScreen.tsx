export function LogScreen(): null {
  return null;
}
