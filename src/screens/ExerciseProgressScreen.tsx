export function ExerciseProgressScreen(): null {
  return null;
}
