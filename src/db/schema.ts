import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SpotType, VehicleSize } from '@/api/types';
import type { Appearance, LanguageSetting, Strategy } from '@/features/preferences/lib/preferences';

/** The primary key of a table that holds at most one row. */
export const SINGLE_ROW_ID = 1;

export const preferences = sqliteTable('preferences', {
  id: integer('id').primaryKey(),
  vehicleSize: text('vehicle_size').$type<VehicleSize>().notNull(),
  spotTypes: text('spot_types', { mode: 'json' }).$type<SpotType[]>().notNull(),
  strategy: text('strategy').$type<Strategy>().notNull(),
  notificationsOn: integer('notifications_on', { mode: 'boolean' }).notNull(),
  analyticsOn: integer('analytics_on', { mode: 'boolean' }).notNull(),
  voiceOn: integer('voice_on', { mode: 'boolean' }).notNull(),
  units: text('units', { enum: ['metric'] }).notNull(),
  appearance: text('appearance').$type<Appearance>().notNull(),
  language: text('language').$type<LanguageSetting>().notNull(),
  onboardedAt: integer('onboarded_at', { mode: 'timestamp_ms' }).notNull(),
});

export const savedDestinations = sqliteTable('saved_destinations', {
  id: text('id').primaryKey(),
  label: text('label').notNull().unique(),
  address: text('address').notNull(),
  lat: real('lat').notNull(),
  lng: real('lng').notNull(),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  updatedAt: integer('updated_at', { mode: 'timestamp_ms' }).notNull(),
});

/** The unfinished session, if any. The row is deleted when the session ends. */
export const guidanceSessions = sqliteTable('guidance_sessions', {
  id: text('id').primaryKey(),
  destination: text('destination', { mode: 'json' }).$type<{ lat: number; lng: number }>(),
  targetSpotId: text('target_spot_id').notNull(),
  excludedSpotIds: text('excluded_spot_ids', { mode: 'json' }).$type<string[]>().notNull(),
  state: text('state', { enum: ['routing', 'arriving', 'arrived'] }).notNull(),
  startedAt: integer('started_at', { mode: 'timestamp_ms' }).notNull(),
});

/** Zones in their alert cooldown. A row is deleted when its cooldown ends. */
export const alertLog = sqliteTable('alert_log', {
  zoneId: text('zone_id').primaryKey(),
  firedAt: integer('fired_at', { mode: 'timestamp_ms' }).notNull(),
});

export const feedMetadata = sqliteTable('feed_metadata', {
  id: integer('id').primaryKey(),
  cursor: text('cursor').notNull(),
  serverTimeMs: integer('server_time_ms').notNull(),
  receivedAtMs: integer('received_at_ms').notNull(),
  coverage: text('coverage', { mode: 'json' }).notNull(),
});

/** Feed records are only ever read whole, so each is stored as the API's JSON. */
function defineFeedTable(name: string) {
  return sqliteTable(name, {
    id: text('id').primaryKey(),
    record: text('record', { mode: 'json' }).notNull(),
  });
}

export type FeedTable = ReturnType<typeof defineFeedTable>;

export const feedZones = defineFeedTable('feed_zones');
export const feedSegments = defineFeedTable('feed_segments');
export const feedSpots = defineFeedTable('feed_spots');
