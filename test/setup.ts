import 'react-native-gesture-handler/jestSetup';
// Registers the router's matchers, and replaces Reanimated with the mock that is extended below.
import 'expo-router/testing-library';

jest.mock('react-native-reanimated/mock', () => {
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  return {
    ...reanimatedMock,
    LayoutAnimationConfig: ({ children }) => children,
    makeMutable: reanimatedMock.useSharedValue,
    useReducedMotion: () => false,
  };
});

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: false, timeZone: 'UTC' }],
}));

// FlashList renders only the items that fit its measured viewport, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 5000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 80 }),
  };
});
