import Constants from 'expo-constants';
import * as z from 'zod/mini';

const appConfigSchema = z.object({
  version: z.optional(z.string()),
  extra: z.optional(
    z.object({ publisher: z.optional(z.object({ name: z.string(), contact: z.string() })) }),
  ),
});

interface AppInfo {
  version?: string;
  /** Absent unless the build configures it. */
  publisher?: { name: string; contact: string };
}

export function readAppInfo(): AppInfo {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig ?? {});
  return { version, publisher: extra?.publisher };
}

/** Returns `null` unless `contact` is an e-mail address or a web address. */
export function getContactUrl(contact: string): string | null {
  if (z.email().safeParse(contact).success) {
    return `mailto:${contact}`;
  }
  return /^https?:\/\/\S+$/.test(contact) ? contact : null;
}
