import Constants from 'expo-constants';
import * as z from 'zod/mini';

const publisherSchema = z.partial(z.object({ name: z.string(), contact: z.string() }));

interface AppInfo {
  version?: string;
  /** A field is absent unless the build configures it. */
  publisher: z.infer<typeof publisherSchema>;
}

export function readAppInfo(): AppInfo {
  const config = Constants.expoConfig;
  return {
    version: config?.version,
    publisher: publisherSchema.parse(config?.extra?.publisher ?? {}),
  };
}

/** Returns `null` unless `contact` is an e-mail address or a web address. */
export function getContactUrl(contact: string): string | null {
  if (z.email().safeParse(contact).success) {
    return `mailto:${contact}`;
  }
  return /^https?:\/\/\S+$/.test(contact) ? contact : null;
}
