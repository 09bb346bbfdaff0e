/** Shapes and markers are ordered separately: any marker is drawn above every shape. */
export const SHAPE_Z_INDEX = {
  coverageOutline: 1,
  accuracyCircle: 2,
  segment: 3,
  routeCasing: 4,
  route: 5,
} as const;

export const MARKER_Z_INDEX = {
  destination: 1,
  rank3: 2,
  rank2: 3,
  rank1: 4,
  spot: 5,
  driver: 6,
} as const;
