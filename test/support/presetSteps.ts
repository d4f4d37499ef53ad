import { screen, userEvent } from '@testing-library/react-native';

export async function openPresetsSheet() {
  await userEvent.press(screen.getByRole('button', { name: /^Presets/ }));
}

export async function savePreset(name: string) {
  await userEvent.press(screen.getByRole('button', { name: 'Save as new preset' }));
  await userEvent.paste(screen.getByLabelText('Preset name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

export async function pressPresetAction(presetName: string, actionLabel: string) {
  await userEvent.press(screen.getByRole('button', { name: `Actions for ${presetName}` }));
  await userEvent.press(screen.getByRole('button', { name: actionLabel }));
}
