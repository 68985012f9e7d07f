import { z } from 'zod';

export const CONFIG_FILE_NAME = 'kerbline.config.json';

const requiredTextSchema = z.string().trim().min(1);

const mapsConfigSchema = z.object({ googleMapsApiKey: requiredTextSchema });
const backendConfigSchema = z.object({
  firebase: z.object({
    apiKey: requiredTextSchema,
    appId: requiredTextSchema,
    projectId: requiredTextSchema,
  }),
  functionsRegion: requiredTextSchema,
});
export type BackendConfig = z.infer<typeof backendConfigSchema>;

/** `config` is the parsed configuration file, or undefined when there is none. */
export function parseBackendConfig(config: unknown): BackendConfig {
  if (config === undefined) {
    throw new Error(
      `${CONFIG_FILE_NAME} is missing. Copy kerbline.config.example.json and fill in the Firebase project's values.`,
    );
  }
  const result = backendConfigSchema.safeParse(config);
  if (!result.success) {
    const fieldNames = result.error.issues.map(
      issue => issue.path.join('.') || 'firebase',
    );
    throw new Error(
      `${CONFIG_FILE_NAME} has no valid value for ${fieldNames.join(', ')}.`,
    );
  }
  return result.data;
}

export function hasGoogleMapsKey(config: unknown): boolean {
  return mapsConfigSchema.safeParse(config).success;
}
