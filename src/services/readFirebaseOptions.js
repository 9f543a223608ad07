import { z } from 'zod';
import { parseSettings } from '../../functions/domain/parseSettings';

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
});

export function readFirebaseOptions() {
  // Expo inlines only the variables that the source names in full.
  const settings = parseSettings(settingsSchema, {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  return {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
}
