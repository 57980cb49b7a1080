import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { createId } from '../../../dev/fake-api/fixtureValues';
import { rootNavigation } from '../../../navigation/rootNavigation';
import { createTestAdapters } from '../../../test/adapters/testAdapters';
import {
  createProblemResponse,
  fakeApi,
  fillField,
  OFFLINE,
  pressButton,
  quitAppOnceCached,
  renderApp,
  setNetworkState,
} from '../../../test/renderApp';

jest.mock('expo-location');

const ARLINGTON_ID = createId(30);
const MANASSAS_ID = createId(35);
const FAIRFAX_COORDS = { latitude: 38.84622, longitude: -77.30637 };
const DENVER_COORDS = { latitude: 39.7392, longitude: -104.9903 };
const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: FAIRFAX_COORDS });
});

function renderCentres(adapters) {
  return renderApp({ routeName: ROUTES.CENTRES, adapters });
}

function renderCentre(centreId, adapters) {
  return renderApp({ routeName: ROUTES.CENTRE, params: { centreId }, adapters });
}

function listFirstCentreNames() {
  const cards = screen.getAllByLabelText(/, (VA|DC) \d{5}, /);
  return cards.slice(0, 3).map((card) => card.props.accessibilityLabel.split(',')[0]);
}

describe('with location', () => {
  it('lists the nearest centres first', async () => {
    await renderCentres();

    await screen.findByText('9 centres near you');
    expect(listFirstCentreNames()).toEqual(['Fairfax', 'Falls Church', 'Manassas']);
  });

  it('requests an undetermined permission when the tab opens', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
    Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);

    await renderCentres();

    expect(await screen.findByText('9 centres near you')).toBeOnTheScreen();
  });

  it('sends no position to the server', async () => {
    await renderCentres();

    await screen.findByText('9 centres near you');
    const queries = fakeApi.listRequests('GET', '/centres').map(({ query }) => query);
    expect(queries.flatMap(Object.keys)).toEqual([]);
  });

  it('stores no position on the phone', async () => {
    const adapters = await renderCentres();
    await screen.findByText('9 centres near you');

    await pressButton(/^Fairfax,/);
    await quitAppOnceCached(adapters, '"slots"');

    expect(adapters.keyValueStore.values.get('query-cache')).not.toContain('38.84622');
  });

  it('books the centre whose marker is pressed', async () => {
    await renderCentres();

    await pressButton('Map marker for Manassas');
    await pressButton('Book a service visit');

    expect(rootNavigation.getCurrentRoute().params).toEqual({ centreId: MANASSAS_ID });
  });

  it('offers every centre when none is within 100 km', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: DENVER_COORDS });
    await renderCentres();
    await screen.findByText('No centres within 100 km');

    await pressButton('Show all centres');

    expect(listFirstCentreNames()[0]).toBe('Leesburg');
  });

  it('keeps the list when the map tiles fail', async () => {
    await renderCentres();
    await screen.findByText('9 centres near you');

    fireEvent(screen.getByTestId('centre-map'), 'loadError');

    await screen.findByText("The map didn't load, but the list still works.");
    expect(listFirstCentreNames()[0]).toBe('Fairfax');
  });

  it('keeps the list in a build without a map token', async () => {
    await renderCentres({ ...createTestAdapters(), CentreMap: null });

    await screen.findByText('9 centres near you');
    expect(listFirstCentreNames()[0]).toBe('Fairfax');
  });

  it('explains the order when no position is available', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('location services disabled'));

    await renderCentres();

    expect(await screen.findByText(/We couldn't find your location/)).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  beforeEach(() => Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED));

  it('lists the centres alphabetically', async () => {
    await renderCentres();

    await screen.findByText('Location is off, so centres are listed A to Z.');
    expect(listFirstCentreNames()).toEqual(['Alexandria', 'Arlington Central', 'Fairfax']);
  });

  it("opens the phone's settings", async () => {
    await renderCentres();

    await pressButton(/Open Settings/);

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('sorts by distance from a complete postcode', async () => {
    await renderCentres();

    await fillField('Search by postcode', '22201');

    await screen.findByText('9 centres near 22201');
    expect(listFirstCentreNames()[0]).toBe('Arlington Central');
  });

  it('restores the alphabetical order when the postcode is cleared', async () => {
    await renderCentres();
    await fillField('Search by postcode', '22201');
    await screen.findByText('9 centres near 22201');

    await pressButton('Clear postcode');

    expect(await screen.findByText(/listed A to Z/)).toBeOnTheScreen();
  });

  it('explains an unknown postcode', async () => {
    await renderCentres();
    await screen.findByText('Alexandria');
    fakeApi.setResponse('GET', '/centres', createProblemResponse(422, 'POSTCODE_UNKNOWN'));

    await fillField('Search by postcode', '00000');

    expect(await screen.findByText(/We couldn't find that postcode/)).toBeOnTheScreen();
  });
});

describe('centre details', () => {
  it('opens the slot picker for a prospect', async () => {
    fakeApi.store.client.state = 'prospect';
    await renderCentre(ARLINGTON_ID);

    await pressButton('Book here');

    expect(rootNavigation.getCurrentRoute()).toMatchObject({
      name: ROUTES.SLOT_PICKER,
      params: { centreId: ARLINGTON_ID },
    });
  });

  it('tells a prospect when the centre does not install devices', async () => {
    fakeApi.store.client.state = 'prospect';

    await renderCentre(MANASSAS_ID);

    expect(await screen.findByText(/doesn't install devices/)).toBeOnTheScreen();
  });

  it("passes the centre's coordinates to the maps app", async () => {
    await renderCentre(ARLINGTON_ID);

    await pressButton('Get directions');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('38.8913,-77.0868'));
  });

  it("dials the centre's number", async () => {
    await renderCentre(ARLINGTON_ID);

    await pressButton('Call Arlington Central');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+17035550111');
  });

  it('loads an inactive centre, which the list omits', async () => {
    fakeApi.store.centres[0].active = false;

    await renderCentre(ARLINGTON_ID);

    expect(await screen.findByText("This centre isn't taking new bookings.")).toBeOnTheScreen();
  });

  it('opens from the cached list on an offline start', async () => {
    const adapters = await renderCentres();
    await quitAppOnceCached(adapters, 'Mathis Avenue');
    setNetworkState(OFFLINE);

    await renderCentre(MANASSAS_ID, adapters);

    expect(await screen.findByText(/8825 Mathis Avenue/)).toBeOnTheScreen();
  });
});
