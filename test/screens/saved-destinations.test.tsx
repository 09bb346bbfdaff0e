import { fireEvent, screen } from '@testing-library/react-native';

import { loadSavedDestinations } from '@/features/destinations/repository';
import { buildPosition } from '@test/builders';
import { buildAddress, buildSavedDestination } from '@test/destination-builders';
import { renderWithDestinations, searchAddress, typeText } from '@test/destinations';
import { applyChange, getMapProps, pressControl } from '@test/render-app';

// Jest loads the library's CommonJS build, whose gesture callbacks are not worklets. The end-to-end
// tests perform the swipe.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () => jest.requireActual('react-native').View,
);

const WORK = buildSavedDestination();
const SCHOOL = buildSavedDestination({
  ...buildAddress('3 Rue Biot'),
  id: 'school',
  label: 'École',
});

async function openSaved(savedDestinations = [WORK]) {
  const device = await renderWithDestinations({ savedDestinations, addresses: [buildAddress()] });
  await pressControl('Saved');
  return device;
}

function queryRow(label: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${label}, `) });
}

async function submitLabel(text: string) {
  await typeText('Name', text);
  await pressControl('Save');
}

async function renameWork(text: string) {
  await pressControl(/^Work, /);
  await submitLabel(text);
}

async function deleteWithScreenReader(label: string) {
  const event = { nativeEvent: { actionName: 'delete' } };
  await applyChange(() => fireEvent(queryRow(label), 'accessibilityAction', event));
}

describe('adding', () => {
  async function pickAddress(addButtonName: string) {
    await pressControl(addButtonName);
    await searchAddress('nollet');
    await pressControl('12 Rue Nollet, 75017 Paris');
  }

  it('lists the picked address under the given name', async () => {
    await openSaved([]);
    await pickAddress('Add a destination');

    await submitLabel('Home');

    expect(queryRow('Home')).toHaveAccessibleName('Home, 12 Rue Nollet, 75017 Paris');
    expect(screen.queryByLabelText('Address')).toBeNull();
  });

  it('proposes a name that is not taken', async () => {
    await openSaved([buildSavedDestination({ label: '12 Rue Nollet' })]);

    await pickAddress('Add');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('12 Rue Nollet (2)');
  });

  it('saves nothing when cancelled', async () => {
    const { database } = await openSaved([]);
    await pickAddress('Add a destination');

    await pressControl('Cancel');

    expect(await loadSavedDestinations(database)).toEqual([]);
  });
});

describe('renaming', () => {
  it('stores the trimmed label', async () => {
    const { database } = await openSaved();

    await renameWork('  Office ');

    expect(await loadSavedDestinations(database)).toMatchObject([{ id: WORK.id, label: 'Office' }]);
  });

  it('accepts the same label in another case', async () => {
    await openSaved();

    await renameWork('WORK');

    expect(queryRow('WORK')).toBeOnTheScreen();
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
    ['éCOLE', 'Another destination already has this name.'],
  ])('refuses %j with its reason', async (text, expectedMessage) => {
    const { database } = await openSaved([WORK, SCHOOL]);

    await renameWork(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await loadSavedDestinations(database)).toContainEqual(WORK);
  });

  it('shows no error for a field that is emptied while typing', async () => {
    await openSaved();
    await pressControl(/^Work, /);

    await typeText('Name', '');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the typed text when the write fails', async () => {
    const { connection } = await openSaved();
    await connection.execute('PRAGMA query_only = ON', []);

    await renameWork('Office');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save that change/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Office');
  });

  it('works offline', async () => {
    const device = await openSaved();
    await applyChange(() => device.setOnline(false));

    await renameWork('Office');

    expect(queryRow('Office')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('is available as a screen-reader action', async () => {
    await openSaved();

    await deleteWithScreenReader('Work');

    expect(screen.getByText('No saved destinations yet')).toBeOnTheScreen();
  });

  it('is available in the rename dialog', async () => {
    const { database } = await openSaved([WORK, SCHOOL]);
    await pressControl(/^Work, /);

    await pressControl('Delete');

    expect(await loadSavedDestinations(database)).toEqual([SCHOOL]);
  });

  it('restores the same record on undo', async () => {
    const { database } = await openSaved();
    await deleteWithScreenReader('Work');

    await pressControl('Undo');

    expect(queryRow('Work')).toBeOnTheScreen();
    expect(await loadSavedDestinations(database)).toEqual([WORK]);
  });

  it('restores a destination whose label was reused meanwhile', async () => {
    await openSaved([WORK, SCHOOL]);
    await deleteWithScreenReader('École');
    await renameWork('École');

    await pressControl('Undo');

    expect(queryRow('École \\(2\\)')).toBeOnTheScreen();
  });

  it('keeps the destination and says so when the write fails', async () => {
    const { connection } = await openSaved();
    await connection.execute('PRAGMA query_only = ON', []);

    await deleteWithScreenReader('Work');

    expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
    expect(queryRow('Work')).toBeOnTheScreen();
  });
});

describe('Park nearby', () => {
  it('shows the destination on the map', async () => {
    await openSaved();

    await pressControl('Park nearby: Work');

    expect(getMapProps().pins).toContainEqual(
      expect.objectContaining({ image: 'destination', accessibilityLabel: 'Destination: Work' }),
    );
  });

  it('closes a spot detail that was left open', async () => {
    await renderWithDestinations({ savedDestinations: [WORK] });
    await pressControl(/^Suggestion 1/);
    await pressControl('Saved');

    await pressControl('Park nearby: Work');

    expect(screen.getByText('Near your destination')).toBeOnTheScreen();
  });

  it('rejects a destination outside coverage', async () => {
    await openSaved([buildSavedDestination(buildPosition(5000))]);

    await pressControl('Park nearby: Work');

    expect(screen.getByText('Not yet available here')).toBeOnTheScreen();
  });
});

it('offers a retry when the list cannot be read', async () => {
  const { connection } = await renderWithDestinations({ savedDestinations: [WORK] });
  await connection.execute('ALTER TABLE saved_destinations RENAME TO unreadable', []);
  await pressControl('Saved');
  await connection.execute('ALTER TABLE unreadable RENAME TO saved_destinations', []);

  await pressControl('Try again');

  expect(queryRow('Work')).toBeOnTheScreen();
});
