import * as z from 'zod/mini';

import type { Segment, Spot, Zone } from '@/api/types';
import { SPOT_TYPES, VEHICLE_SIZES } from '@/features/spots/lib/eligibility';

const line = z.array(z.tuple([z.number(), z.number()]));
const identity = { id: z.string(), updatedAt: z.string() };

const zone: z.ZodMiniType<Zone> = z.object({
  ...identity,
  name: z.string(),
  polygon: line,
  freeCount: z.number(),
});

const segment: z.ZodMiniType<Segment> = z.object({
  ...identity,
  zoneId: z.string(),
  streetName: z.string(),
  geometry: line,
  evenNumberSide: z.enum(['left', 'right']),
  freeCount: z.number(),
  probability: z.number(),
});

const spot: z.ZodMiniType<Spot> = z.object({
  ...identity,
  segmentId: z.string(),
  lat: z.number(),
  lng: z.number(),
  side: z.enum(['odd', 'even']),
  type: z.enum(SPOT_TYPES),
  maxVehicleSize: z.enum(VEHICLE_SIZES),
  status: z.enum(['free', 'taken', 'unknown']),
  probability: z.number(),
});

/** Rejects a damaged cache. The annotations keep it in step with the generated API types. */
export const cachedFeedSchema = z.object({
  cursor: z.string(),
  serverTimeMs: z.number(),
  receivedAtMs: z.number(),
  coverage: z.array(z.array(line)),
  zones: z.array(zone),
  segments: z.array(segment),
  spots: z.array(spot),
});
