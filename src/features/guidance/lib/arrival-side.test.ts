import { buildCoordinates, buildPosition, buildSegment, buildSpot } from '@test/builders';

import { getArrivalSide, getFinalBearingDegrees } from './arrival-side';

const NORTH = 0;
const EAST = 90;
const SOUTH = 180;

describe('getArrivalSide', () => {
  const eastSpot = buildSpot({ side: 'even' });
  const westSpot = buildSpot({ side: 'odd', ...buildPosition(300, -4) });
  const northward = buildSegment();
  const southward = buildSegment({
    geometry: [...northward.geometry].reverse(),
    evenNumberSide: 'left',
  });

  describe.each([
    ['north', northward],
    ['south', southward],
  ])('on a segment whose geometry runs %s', (_direction, segment) => {
    it.each([
      ['northbound, an east-side spot', NORTH, eastSpot, 'right'],
      ['southbound, an east-side spot', SOUTH, eastSpot, 'left'],
      ['northbound, a west-side spot', NORTH, westSpot, 'left'],
      ['southbound, a west-side spot', SOUTH, westSpot, 'right'],
    ])('places %s', (_name, bearingDegrees, spot, expectedSide) => {
      expect(getArrivalSide(spot, segment, bearingDegrees)).toBe(expectedSide);
    });
  });

  it('uses the direction of a curved street beside the spot', () => {
    const horseshoe = buildSegment({
      geometry: [
        buildCoordinates(0, 0),
        buildCoordinates(200, 0),
        buildCoordinates(200, 60),
        buildCoordinates(100, 60),
      ],
    });
    const spotOnReturnLeg = buildSpot({ side: 'even', ...buildPosition(130, 56) });

    expect(getArrivalSide(spotOnReturnLeg, horseshoe, SOUTH)).toBe('right');
  });

  it('treats a bearing just west of north as northbound', () => {
    expect(getArrivalSide(eastSpot, northward, 355)).toBe('right');
  });

  it('is unknown without a bearing', () => {
    expect(getArrivalSide(eastSpot, northward, null)).toBeNull();
  });

  it('is unknown for a car that crosses the street', () => {
    expect(getArrivalSide(eastSpot, northward, EAST)).toBeNull();
  });
});

describe('getFinalBearingDegrees', () => {
  it('is the bearing of the last edge', () => {
    const polyline = [buildCoordinates(0, 0), buildCoordinates(50, 0), buildCoordinates(50, 20)];

    expect(getFinalBearingDegrees(polyline)).toBeCloseTo(EAST, 1);
  });

  it('is unknown for a route that starts at the spot', () => {
    expect(getFinalBearingDegrees([buildCoordinates(), buildCoordinates()])).toBeNull();
  });
});
