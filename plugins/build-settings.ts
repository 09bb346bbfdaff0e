import { z } from 'zod';

export interface BuildSettings {
  isRelease: boolean;
  /** Without a trailing slash. */
  apiUrl: string;
  iosMapsApiKey: string | undefined;
  androidMapsApiKey: string | undefined;
  easProjectId: string | undefined;
}

const DEVELOPMENT_API_URL = 'http://localhost:8000';

const RELEASE_KEY_ERROR = 'is required when APP_VARIANT is "release"';
const releaseKeySchema = z.string(RELEASE_KEY_ERROR).trim().min(1, RELEASE_KEY_ERROR);

const environmentSchema = z.discriminatedUnion(
  'APP_VARIANT',
  [
    z.object({
      APP_VARIANT: z.literal('development').optional(),
      API_URL: z
        .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
        .default(DEVELOPMENT_API_URL),
      GOOGLE_MAPS_IOS_API_KEY: z.string().optional(),
      GOOGLE_MAPS_ANDROID_API_KEY: z.string().optional(),
    }),
    z.object({
      APP_VARIANT: z.literal('release'),
      API_URL: z.url({
        protocol: /^https$/,
        error: 'must be an https:// URL when APP_VARIANT is "release"',
      }),
      GOOGLE_MAPS_IOS_API_KEY: releaseKeySchema,
      GOOGLE_MAPS_ANDROID_API_KEY: releaseKeySchema,
    }),
  ],
  'must be "development" or "release"',
);

/** Throws one error that names every missing or invalid environment variable. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
    throw new Error(['Invalid build settings (see docs/phone-builds.md):', ...problems].join('\n'));
  }
  return {
    isRelease: data.APP_VARIANT === 'release',
    apiUrl: data.API_URL.replace(/\/+$/, ''),
    iosMapsApiKey: data.GOOGLE_MAPS_IOS_API_KEY,
    androidMapsApiKey: data.GOOGLE_MAPS_ANDROID_API_KEY,
    easProjectId: environment.EAS_PROJECT_ID,
  };
}
