import { screen, userEvent } from '@testing-library/react-native';

export async function openPracticeTab() {
  await userEvent.press(screen.getByRole('tab', { name: 'Practice' }));
}

/** Opens a category. Without layout events, its list renders only the first card. */
export async function openCategory(title: string) {
  await openPracticeTab();
  await userEvent.press(screen.getByRole('button', { name: new RegExp(`^${title},`) }));
}
