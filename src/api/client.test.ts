import { ORIGIN } from '@test/builders';
import { FakeServer } from '@test/fakes/fake-server';

import { createApi } from './client';
import openApi from '../../server/openapi.json';

const { maxItems } = openApi.components.schemas.DistancesRequest.properties.spotIds;

describe('fetchDistances', () => {
  it("splits a request that exceeds the server's limit", async () => {
    const server = new FakeServer();
    const api = createApi({ apiUrl: 'http://api.test', fetch: server.fetch });
    const spotIds = Array.from({ length: maxItems + 1 }, (_, index) => `spot-${index}`);

    const distances = await api.fetchDistances({ origin: ORIGIN, travelMode: 'driving', spotIds });

    expect(server.getRequests('distances').map(({ body }) => body.spotIds.length)).toEqual([
      maxItems,
      1,
    ]);
    expect(Object.keys(distances)).toEqual(spotIds);
  });
});
