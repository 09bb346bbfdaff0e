import { screen } from '@testing-library/react-native';

import { savedDestinations } from '@/db/schema';
import { loadCachedFeed } from '@/features/feed/repository';
import { ORIGIN } from '@test/builders';
import { createDevice, launchApp, pressControl, renderApp, restartApp } from '@test/render-app';

async function restartWithCorruptCache(device) {
  await device.connection.execute("UPDATE feed_spots SET record = '{broken'", []);
  await restartApp(device);
}

describe('recovery', () => {
  it('offers a retry when the database fails to open', async () => {
    const device = await createDevice();
    device.services.openDatabase.mockRejectedValueOnce(new Error('Disk full'));
    await launchApp(device);
    expect(screen.getByText('Créneau couldn’t start')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Go' })).toBeOnTheScreen();
  });

  it('offers a retry after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const device = await createDevice();
    const { MapView } = device.services;
    device.services.MapView = () => {
      throw new Error('Simulated render error');
    };
    await launchApp(device);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    device.services.MapView = MapView;
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Go' })).toBeOnTheScreen();
  });

  it('refetches a corrupt feed cache', async () => {
    const device = await renderApp();

    await restartWithCorruptCache(device);

    expect((await loadCachedFeed(device.database))?.spots.size).toBe(1);
  });

  it('keeps saved destinations when the feed cache is corrupt', async () => {
    const device = await renderApp();
    const times = { createdAt: new Date(), updatedAt: new Date() };
    await device.database.transact((transaction) =>
      transaction
        .insert(savedDestinations)
        .values({ id: '1', label: 'Work', address: '12 Rue Nollet', ...ORIGIN, ...times }),
    );

    await restartWithCorruptCache(device);
    await pressControl('Saved');

    expect(screen.getByText('Work')).toBeOnTheScreen();
  });
});
