import { userEvent } from '@testing-library/react-native';
import { pressControl } from '../../support/controlSteps';
import { dragTempo, getTempoField } from '../../support/metronomeSteps';
import { renderApp } from '../../support/renderApp';
import { getStepperField, renderSheet } from '../../support/sheetSteps';

// As on a phone, touching another control sends no blur event in these tests.
describe('a number that is still being typed', () => {
  test('is the tempo that Start plays', async () => {
    const { services } = await renderApp();
    await userEvent.type(getTempoField(), '90', { skipBlur: true });

    await pressControl('button', 'Start');

    expect(services.audioEngine.getTimeline().getPosition(0).bpm).toBe(90);
  });

  test('is the tempo that a drag starts from', async () => {
    await renderApp();
    await userEvent.type(getTempoField(), '90', { skipBlur: true });

    dragTempo(80);

    expect(getTempoField()).toHaveDisplayValue('100');
  });

  test('is the value that a stepper increases', async () => {
    await renderSheet('Poly', { poly: { mode: 'rhythm' } });
    await userEvent.type(getStepperField('Layer A'), '9', { skipBlur: true });

    await pressControl('button', 'Increase Layer A');

    expect(getStepperField('Layer A')).toHaveDisplayValue('10');
  });

  test('is replaced by the value of a chip', async () => {
    await renderSheet('Poly', { poly: { mode: 'rhythm' } });
    await userEvent.type(getStepperField('Layer A'), '9', { skipBlur: true });

    await pressControl('radio', '5:4');

    expect(getStepperField('Layer A')).toHaveDisplayValue('5');
  });
});
