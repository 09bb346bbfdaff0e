import type { components } from './schema';

type Schemas = components['schemas'];

export type AddressSuggestion = Schemas['AddressSuggestion'];
export type AnalyticsEventName = Schemas['AnalyticsEventName'];
export type ConfirmedSpot = Schemas['ConfirmedSpot'];
export type DistancesRequest = Schemas['DistancesRequest'];
export type FeedDelta = Schemas['FeedDelta'];
export type FullFeed = Schemas['FullFeed'];
export type Maneuver = Schemas['Maneuver'];
export type ManeuverModifier = Schemas['ManeuverModifier'];
export type NumberSide = Schemas['NumberSide'];
export type RelativeSide = Schemas['RelativeSide'];
export type Route = Schemas['Route'];
export type Segment = Schemas['Segment'];
export type Spot = Schemas['Spot'];
export type SpotStatus = Schemas['SpotStatus'];
export type SpotType = Schemas['SpotType'];
export type TravelMode = Schemas['TravelMode'];
export type VehicleSize = Schemas['VehicleSize'];
export type Zone = Schemas['Zone'];

export type FeedResponse = FullFeed | FeedDelta;

/** Route distance in metres by spot id; null for a spot that cannot be reached. */
export type DistancesBySpotId = Schemas['DistancesResponse']['distancesMeters'];
