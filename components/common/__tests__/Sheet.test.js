import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Text, TextInput } from 'react-native';
import { AdaptersContext } from '../../../context/AdaptersContext';
import Button from '../Button';
import Sheet from '../Sheet';
import SheetProvider from '../SheetProvider';
import TextField from '../TextField';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const backListeners = new Set();

function SheetTextInput(inputProps) {
  return <TextInput testID="sheet-input" {...inputProps} />;
}

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet title="Add a card" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <TextField label="Card number" />
      </Sheet>
    </>
  );
}

function NextScreen() {
  return <Text>Next screen</Text>;
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function swipeSheetDown() {
  const { instance: modal } = screen.UNSAFE_getByType(BottomSheetModal);
  act(() => {
    modal.dismiss();
    modal.props.onDismiss();
  });
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  await renderAsync(
    <AdaptersContext value={{ SheetTextInput }}>
      <NavigationContainer ref={navigation}>
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Sheet" component={SheetScreen} />
            <Stack.Screen name="Next" component={NextScreen} />
          </Stack.Navigator>
        </SheetProvider>
      </NavigationContainer>
    </AdaptersContext>,
  );
  await pressButton('Open');
});

it('announces its title', () => {
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Add a card');
});

it('hides the screen behind it from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('returns the screen to screen readers when it closes', async () => {
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

it('gives its text fields the input that avoids the keyboard', () => {
  expect(screen.getByLabelText('Card number')).toHaveProp('testID', 'sheet-input');
});

it('closes on Android back', () => {
  act(() => [...backListeners].reverse().some((listener) => listener()));

  expect(screen.queryByText('Add a card')).toBeNull();
});

it("closes on VoiceOver's escape gesture", () => {
  fireEvent(screen.getByLabelText('Add a card'), 'accessibilityEscape');

  expect(screen.queryByText('Add a card')).toBeNull();
});

it('closes when another screen opens', async () => {
  await act(async () => navigation.navigate('Next'));

  expect(screen.queryByText('Add a card')).toBeNull();
  expect(screen.getByText('Next screen')).toBeOnTheScreen();
});

it('opens again after a swipe closed it', async () => {
  swipeSheetDown();

  await pressButton('Open');

  expect(screen.getByText('Add a card')).toBeOnTheScreen();
});
