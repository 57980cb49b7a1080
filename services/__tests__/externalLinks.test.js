import { Linking, Platform } from 'react-native';
import {
  openDialler,
  openDirections,
  openEmailComposer,
  openPhoneSettings,
  openWebPage,
} from '../externalLinks';
import { showErrorToast } from '../feedback';

jest.mock('../feedback', () => ({ showErrorToast: jest.fn() }));

it.each([
  ['tel:+17035550142', () => openDialler('+17035550142')],
  ['mailto:help@example.org', () => openEmailComposer('help@example.org')],
  ['https://example.org/privacy', () => openWebPage('https://example.org/privacy')],
])('opens %s', async (expectedUrl, openLink) => {
  await openLink();

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it("opens directions in the platform's maps app", async () => {
  await openDirections({ lat: 38.88, lng: -77.1, addressText: '1 Oak & Elm St #2' });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?daddr=38.88,-77.1&dirflg=d',
      android: 'geo:38.88,-77.1?q=1%20Oak%20%26%20Elm%20St%20%232',
    }),
  );
});

it('shows the phone number when no app can dial it', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no activity for tel:'));

  await openDialler('+17035550142');

  expect(showErrorToast).toHaveBeenCalledWith(expect.stringMatching(/703.+555.0142/));
});

it('explains how to reach Settings when it does not open', async () => {
  Linking.openSettings.mockRejectedValueOnce(new Error('no settings activity'));

  await openPhoneSettings();

  expect(showErrorToast).toHaveBeenCalledWith("Open your phone's Settings and choose Pacewell.");
});
