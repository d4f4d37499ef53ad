import { screen, userEvent } from '@testing-library/react-native';
import { openTab } from './controlSteps';

/** Opens a category. Without layout events, its list renders only the first card. */
export async function openCategory(title: string) {
  await openTab('Practice');
  await userEvent.press(screen.getByRole('button', { name: new RegExp(`^${title},`) }));
}
