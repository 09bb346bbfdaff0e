import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { loadSavedDestinations } from '@/features/destinations/repository';
import { buildPosition, buildSpot } from '@test/builders';
import { buildAddress, buildSavedDestination } from '@test/destination-builders';
import { renderWithDestinations, searchAddress, typeText } from '@test/destinations';
import { advanceTime, applyChange, getMapProps, pressControl } from '@test/render-app';

const ADDRESS = buildAddress();
const ADDRESS_ROW = '12 Rue Nollet, 75017 Paris';
const WORK = buildSavedDestination();
const WORK_ROW = 'Work, 8 Rue Truffaut, 75017 Paris';
const COVERAGE_STATEMENT = /Créneau covers the Batignolles/;

async function openSearch(options?: Parameters<typeof renderWithDestinations>[0]) {
  const device = await renderWithDestinations({ addresses: [ADDRESS], ...options });
  await pressControl('Where are you going?');
  return device;
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /, 75017 Paris$/ })
    .map((row) => row.props.accessibilityLabel);
}

function getDestinationPin() {
  return getMapProps().pins.find(({ image }) => image === 'destination');
}

describe('searching', () => {
  it('says what to type when the field is empty and nothing is saved', async () => {
    await openSearch();

    expect(screen.getByText('Park near where you’re going')).toBeOnTheScreen();
  });

  it('lists saved destinations before addresses', async () => {
    await openSearch({ savedDestinations: [WORK] });

    await searchAddress('rue');

    expect(listRowLabels()).toEqual([WORK_ROW, ADDRESS_ROW]);
  });

  it('sends one request for a burst of keystrokes', async () => {
    const { server } = await openSearch();

    await typeText('Address', 'no');
    await typeText('Address', 'nol');
    await searchAddress('nollet');

    const queries = server.getRequests('geocode').map(({ url }) => url.searchParams.get('q'));
    expect(queries).toEqual(['nollet']);
  });

  it('aborts a superseded request', async () => {
    const { server } = await openSearch();
    server.faults.geocode = 'hang';
    await searchAddress('nol');

    await searchAddress('nollet');

    expect(server.getRequests('geocode').map(({ signal }) => signal.aborted)).toEqual([
      true,
      false,
    ]);
  });

  it('keeps the previous addresses while the next ones load', async () => {
    const { server } = await openSearch();
    await searchAddress('nol');
    server.faults.geocode = 'hang';

    await searchAddress('nollet');

    expect(listRowLabels()).toEqual([ADDRESS_ROW]);
  });

  it('shows a placeholder, not the last search, after the field was cleared', async () => {
    const { server } = await openSearch();
    await searchAddress('nollet');
    await pressControl('Clear search');
    await advanceTime(1000);
    server.faults.geocode = 'hang';

    await searchAddress('legendre');

    expect(screen.getByRole('progressbar', { name: 'Searching for addresses' })).toBeOnTheScreen();
  });

  it('reports an empty result above the coverage statement', async () => {
    await openSearch({ addresses: [] });

    await searchAddress('10 rue de Rivoli');

    expect(screen.getByText('No address found in coverage area')).toBeOnTheScreen();
    expect(screen.getByText(COVERAGE_STATEMENT)).toBeOnTheScreen();
  });

  it('reports a request that times out', async () => {
    const { server } = await openSearch();
    server.faults.geocode = 'hang';

    await searchAddress('nollet');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText('Search isn’t answering')).toBeOnTheScreen();
  });

  it('retries after a server error', async () => {
    const { server } = await openSearch();
    server.faults.geocode = 500;
    await searchAddress('nollet');
    server.faults = {};

    await pressControl('Try again');

    expect(listRowLabels()).toEqual([ADDRESS_ROW]);
  });
});

describe('offline', () => {
  it('searches the saved destinations only', async () => {
    const device = await openSearch({ savedDestinations: [WORK] });
    await applyChange(() => device.setOnline(false));

    await searchAddress('wor');

    expect(listRowLabels()).toEqual([WORK_ROW]);
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(device.server.getRequests('geocode')).toEqual([]);
  });

  it('runs the pending search when the connection returns', async () => {
    const device = await openSearch();
    await applyChange(() => device.setOnline(false));
    await searchAddress('nollet');

    await applyChange(() => device.setOnline(true));

    expect(listRowLabels()).toEqual([ADDRESS_ROW]);
  });
});

describe('selecting', () => {
  it('returns to the map with a pin on the address', async () => {
    await openSearch();
    await searchAddress('nollet');

    await pressControl(ADDRESS_ROW);

    expect(getDestinationPin()?.position).toMatchObject({ lat: ADDRESS.lat, lng: ADDRESS.lng });
  });

  it('ranks spots around the address instead of the driver', async () => {
    const spots = [
      buildSpot({ id: 'near-driver', ...buildPosition(20) }),
      buildSpot({ id: 'near-address', ...buildPosition(480) }),
    ];
    await openSearch({ feed: { spots } });
    await searchAddress('nollet');

    await pressControl(ADDRESS_ROW);

    expect(getMapProps().pins.find(({ image }) => image === 'rank1')?.id).toBe('near-address');
  });

  it('rejects a saved destination outside coverage', async () => {
    await openSearch({ savedDestinations: [buildSavedDestination(buildPosition(5000))] });

    await pressControl(WORK_ROW);

    expect(screen.getByText('Not yet available here')).toBeOnTheScreen();
    expect(screen.getByText(COVERAGE_STATEMENT)).toBeOnTheScreen();
  });

  it('leaves the trip without a destination after a rejection', async () => {
    await openSearch({ savedDestinations: [buildSavedDestination(buildPosition(5000))] });
    await pressControl(WORK_ROW);

    await pressControl('OK');
    await pressControl('Back');

    expect(getDestinationPin()).toBeUndefined();
  });

  it('sends only event names to analytics', async () => {
    const { server } = await openSearch({ preferences: { analyticsOn: true } });
    await searchAddress('nollet');

    await pressControl('Save 12 Rue Nollet');
    await pressControl(ADDRESS_ROW);

    expect(
      server
        .getRequests('analytics')
        .slice(-2)
        .map(({ body }) => body),
    ).toEqual([
      { events: [{ eventName: 'destinationSaved' }] },
      { events: [{ eventName: 'destinationSelected' }] },
    ]);
  });
});

describe('the star', () => {
  it('saves an address', async () => {
    const { database } = await openSearch();
    await searchAddress('nollet');

    await pressControl('Save 12 Rue Nollet');

    expect(await loadSavedDestinations(database)).toMatchObject([ADDRESS]);
    expect(
      screen.getByRole('button', { name: 'Remove 12 Rue Nollet from saved' }),
    ).toBeOnTheScreen();
  });

  it('does not move the row that it saves', async () => {
    await openSearch({ addresses: [buildAddress('10 Rue Nollet'), ADDRESS] });
    await searchAddress('nollet');

    await pressControl('Save 12 Rue Nollet');

    expect(listRowLabels()).toEqual(['10 Rue Nollet, 75017 Paris', ADDRESS_ROW]);
  });

  it('lists the address as saved once the field is cleared', async () => {
    await openSearch();
    await searchAddress('nollet');
    await pressControl('Save 12 Rue Nollet');

    await pressControl('Clear search');

    expect(listRowLabels()).toEqual([ADDRESS_ROW]);
  });

  it('unsaves a destination', async () => {
    const { database } = await openSearch({ savedDestinations: [WORK] });

    await pressControl('Remove Work from saved');

    expect(await loadSavedDestinations(database)).toEqual([]);
  });

  it('restores the label of a destination that was unsaved by mistake', async () => {
    const { database } = await openSearch({ savedDestinations: [WORK] });
    await pressControl('Remove Work from saved');

    await pressControl('Save Work');

    expect(await loadSavedDestinations(database)).toMatchObject([{ label: 'Work' }]);
  });

  it('saves an address whose label is taken', async () => {
    const { database } = await openSearch({
      savedDestinations: [buildSavedDestination({ label: '12 RUE NOLLET' })],
    });
    await searchAddress('nollet');

    await pressControl(/^Save 12 Rue Nollet$/);

    expect((await loadSavedDestinations(database))[0].label).toBe('12 Rue Nollet (2)');
  });

  it('reports a failed write', async () => {
    const { connection } = await openSearch();
    await searchAddress('nollet');
    await connection.execute('PRAGMA query_only = ON', []);

    await pressControl('Save 12 Rue Nollet');

    expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  });
});
