import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';

// axios reads this global when it loads.
global.FormData = NativeFormData;

// React Native's Animated then finishes at once, instead of updating state outside act().
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

configure({ asyncUtilTimeout: 20_000 });

// Replies arrive over real HTTP at any time, also between two steps of a test.
notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));

// So do timers and animation frames, in which the tab navigator and FlashList update their state.
const setNodeTimeout = global.setTimeout;
global.setTimeout = function setTimeoutInAct(callback, delayMs, ...callbackArguments) {
  return setNodeTimeout(() => {
    act(() => {
      callback(...callbackArguments);
    });
  }, delayMs);
};

// Node shortens a longer delay to 1 ms. The persister requests one when a test resets the clock.
const MAX_DELAY_MS = 2 ** 31 - 1;

// A query's retry or garbage collection timer must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, Math.min(delayMs, MAX_DELAY_MS)).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => jest.clearAllMocks());
