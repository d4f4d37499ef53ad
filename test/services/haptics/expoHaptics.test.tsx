import { impactAsync } from 'expo-haptics';
import { expoHaptics } from '../../../src/services/haptics/expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test.each(['light', 'medium', 'heavy'] as const)('plays a %s impact', (strength) => {
  jest.mocked(impactAsync).mockResolvedValue();

  expoHaptics.playImpact(strength);

  expect(impactAsync).toHaveBeenLastCalledWith(strength);
});

test('handles the rejection of a failed impact', () => {
  const failure = Promise.reject(new Error('no vibrator'));
  const catchRejection = jest.spyOn(failure, 'catch');
  jest.mocked(impactAsync).mockReturnValue(failure);

  expoHaptics.playImpact('light');

  expect(catchRejection).toHaveBeenCalled();
});
