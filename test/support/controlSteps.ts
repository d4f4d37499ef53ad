import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

type ControlRole = 'button' | 'checkbox' | 'radio' | 'switch';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role: ControlRole, name: string | RegExp) {
  await userEvent.press(screen.getByRole(role, { name }));
}

export function getTab(name: string) {
  return screen.getByRole(TAB_ROLE, { name });
}

export async function openTab(name: string) {
  await userEvent.press(getTab(name));
}

export async function waitUntilLaunched() {
  await screen.findByRole('heading', { name: 'Kizami' });
}
