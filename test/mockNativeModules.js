jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// FlashList 2.0.2's own jestSetup replaces the list with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));

// The official mock renders the content of a closed sheet, and not through the provider's portal.
jest.mock('@gorhom/bottom-sheet', () => {
  const officialMock = require('@gorhom/bottom-sheet/mock');
  const { Portal, PortalProvider } = require('@gorhom/portal');

  class BottomSheetModal extends officialMock.BottomSheetModal {
    state = { isPresented: false };

    present() {
      this.setState({ isPresented: true });
    }

    dismiss() {
      this.setState({ isPresented: false });
    }

    render() {
      return this.state.isPresented ? <Portal>{super.render()}</Portal> : null;
    }
  }

  return {
    __esModule: true,
    ...officialMock,
    BottomSheetModal,
    BottomSheetModalProvider: PortalProvider,
  };
});
