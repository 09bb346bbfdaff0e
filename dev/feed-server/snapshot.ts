import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { SPOT_TYPES, VEHICLE_SIZES } from '@/features/spots/lib/eligibility';

export const spotStatusSchema = z.enum(['free', 'taken', 'unknown']);

const latLngSchema = z.tuple([z.number(), z.number()]);

/**
 * An upstream snapshot without the fields that the stand-in computes for each response:
 * timestamps, free counts and segment probabilities. They are dropped if present.
 */
export const snapshotSchema = z.object({
  zones: z.array(z.object({ id: z.string(), name: z.string(), polygon: z.array(latLngSchema) })),
  segments: z.array(
    z.object({
      id: z.string(),
      zoneId: z.string(),
      streetName: z.string(),
      geometry: z.array(latLngSchema),
    }),
  ),
  spots: z.array(
    z.object({
      id: z.string(),
      segmentId: z.string(),
      lat: z.number(),
      lng: z.number(),
      side: z.enum(['odd', 'even']),
      type: z.enum(SPOT_TYPES),
      maxVehicleSize: z.enum(VEHICLE_SIZES),
      status: spotStatusSchema,
      probability: z.number().min(0).max(1),
    }),
  ),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type SpotRecord = Snapshot['spots'][number];
export type SpotStatus = SpotRecord['status'];

export async function readSnapshot(feedFile: string): Promise<Snapshot> {
  return snapshotSchema.parse(JSON.parse(await readFile(feedFile, 'utf8')));
}

export async function fetchSnapshot(feedServerUrl: string): Promise<Snapshot> {
  const response = await fetch(`${feedServerUrl}/feed`);
  return snapshotSchema.parse(await response.json());
}
