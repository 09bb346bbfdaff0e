import type { FullFeed, Spot } from '@/api/types';
import { i18n } from '@/locales/i18n';
import {
  buildFeed,
  buildFix,
  buildPosition,
  buildSegment,
  buildSpot,
  buildSquare,
  buildZone,
  NOW_MS,
} from '@test/builders';

import { findProximityAlert, formatAlertText } from './proximity-alert';

type AlertQuery = Parameters<typeof findProximityAlert>[1];

const TWO_ZONES: Partial<FullFeed> = {
  zones: [buildZone(), buildZone({ id: 'zone-2' })],
  segments: [buildSegment(), buildSegment({ id: 'segment-2', zoneId: 'zone-2' })],
  spots: [
    buildSpot({ id: 'far', ...buildPosition(400) }),
    buildSpot({ id: 'near', segmentId: 'segment-2', ...buildPosition(100) }),
  ],
};

function findAlert(feed: Partial<FullFeed>, query: Partial<AlertQuery> = {}) {
  return findProximityAlert(buildFeed(feed), {
    fix: buildFix(),
    filter: { vehicleSize: 'suv', spotTypes: ['standard', 'disabled'] },
    serverNowMs: NOW_MS,
    excludedZoneIds: [],
    ...query,
  });
}

describe('findProximityAlert', () => {
  it.each([
    [299, true],
    [301, false],
  ])('at %i m from the polygon, far from the spot, returns an alert: %s', (meters, isExpected) => {
    const zones = [buildZone({ polygon: buildSquare(500) })];

    const alert = findAlert({ zones }, { fix: buildFix(buildPosition(-500 - meters)) });

    expect(alert !== null).toBe(isExpected);
  });

  it('counts the middle of a large zone as 0 m from it', () => {
    expect(findAlert({})?.zoneIds).toEqual(['zone-1']);
  });

  it.each<[string, Partial<Spot>]>([
    ['taken', { status: 'taken' }],
    ['unconfirmed', { status: 'unknown' }],
    ['too small', { maxVehicleSize: 'sedan' }],
    ['of an unselected type', { type: 'delivery' }],
  ])('ignores a spot that is %s', (_description, overrides) => {
    expect(findAlert({ spots: [buildSpot(overrides)] })).toBeNull();
  });

  it('ignores stale data', () => {
    expect(findAlert({}, { serverNowMs: NOW_MS + 121_000 })).toBeNull();
  });

  it('ignores an approximate position', () => {
    expect(findAlert({}, { fix: buildFix({ accuracyMeters: 3000 }) })).toBeNull();
  });

  it('merges the zones that qualify together, around their nearest spot', () => {
    expect(findAlert(TWO_ZONES)).toMatchObject({
      zoneIds: ['zone-2', 'zone-1'],
      nearestSpot: { spot: { id: 'near' } },
    });
  });

  it('never names a spot of an excluded zone', () => {
    expect(findAlert(TWO_ZONES, { excludedZoneIds: ['zone-2'] })).toMatchObject({
      zoneIds: ['zone-1'],
      nearestSpot: { spot: { id: 'far' } },
    });
  });

  it('leaves out a nearby zone without a free spot, so that its cooldown does not start', () => {
    expect(findAlert({ ...TWO_ZONES, spots: [buildSpot()] })?.zoneIds).toEqual(['zone-1']);
  });
});

describe('formatAlertText', () => {
  it.each([
    ['en', 'standard', /^Rue Nollet, 300\sm away\.$/],
    ['en', 'disabled', /^Rue Nollet, 300\sm away\. PMR card required\.$/],
    ['fr', 'disabled', /^Rue Nollet, à 300\sm\. Carte PMR obligatoire\.$/],
  ] as const)('in %s describes a %s spot', (language, type, expectedBody) => {
    const { nearestSpot } = findAlert({ spots: [buildSpot({ type })] })!;

    expect(formatAlertText(nearestSpot, i18n.getFixedT(language)).body).toMatch(expectedBody);
  });
});
