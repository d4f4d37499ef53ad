import 'react-native-gesture-handler/jestSetup';
import { TextInput } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { flushUiThread } from './flushUiThread';
import { setWindowSize } from './setWindowSize';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// The precompiled build of this component lacks the worklet transform.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

// React Native's mock of TextInput lacks this method.
TextInput.prototype.setSelection = jest.fn();

setUpTests();
beforeEach(flushUiThread);
beforeEach(() => setWindowSize(390, 844));
