import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// An icon whose font is not loaded updates its state after the test's last act() call.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// Jest has no layout engine, and FlashList's own jestSetup.js mocks an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

// In development, React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The preset's performance.now is jest.fn(Date.now), which records React's calls for each component.
performance.now = Date.now;

// With a cold cache, the first render compiles React Native's lazily imported components.
configure({ asyncUtilTimeout: 15_000 });

// TanStack Query notifies its components from a timer, outside any act() call of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));
