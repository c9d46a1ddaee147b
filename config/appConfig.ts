import { z } from 'zod';

export interface AppConfig {
  firebase: { apiKey: string; projectId: string };
  /** The address of the `catalogue` function, without a trailing slash. */
  catalogueUrl: string;
  /** The address of the `photos` function, without a trailing slash. */
  photosUrl: string;
  /** The address of the `site` function, without a trailing slash. */
  siteUrl: string;
}

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const variablesSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_CATALOGUE_URL: baseUrlSchema,
  EXPO_PUBLIC_PHOTOS_URL: baseUrlSchema,
  EXPO_PUBLIC_SITE_URL: baseUrlSchema,
});

export function readAppConfig(): AppConfig {
  // Expo inlines a variable only where its full name is written out.
  const variables: Record<string, unknown> = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_CATALOGUE_URL: process.env.EXPO_PUBLIC_CATALOGUE_URL,
    EXPO_PUBLIC_PHOTOS_URL: process.env.EXPO_PUBLIC_PHOTOS_URL,
    EXPO_PUBLIC_SITE_URL: process.env.EXPO_PUBLIC_SITE_URL,
  };
  const { data, error } = variablesSchema.safeParse(variables);
  if (error) throw new Error(`Invalid app settings:\n${z.prettifyError(error)}`);

  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    catalogueUrl: data.EXPO_PUBLIC_CATALOGUE_URL,
    photosUrl: data.EXPO_PUBLIC_PHOTOS_URL,
    siteUrl: data.EXPO_PUBLIC_SITE_URL,
  };
}
