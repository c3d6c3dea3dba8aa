import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be set to an https URL' });
const environmentSchema = z.object({
  APP_ID: z
    .string('must be set to the iOS bundle identifier and Android package name')
    .regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i, 'must look like com.example.hyakuninisshu'),
  BACKEND_URL: httpsUrlSchema,
  SUPPORT_EMAIL: z.email('must be set to a mail address'),
  PRIVACY_POLICY_URL: httpsUrlSchema,
  LEGAL_NOTICE_URL: httpsUrlSchema,
});

function readEnvironment() {
  const result = environmentSchema.safeParse(process.env);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(['Invalid build configuration (see .env.example):', ...problems].join('\n'));
}

/** Adds the version and the values of one publisher to `app.json`. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const environment = readEnvironment();
  return {
    ...config,
    version,
    ios: { ...config.ios, bundleIdentifier: environment.APP_ID },
    android: { ...config.android, package: environment.APP_ID },
    extra: {
      ...config.extra,
      backendUrl: environment.BACKEND_URL,
      supportEmail: environment.SUPPORT_EMAIL,
      privacyPolicyUrl: environment.PRIVACY_POLICY_URL,
      legalNoticeUrl: environment.LEGAL_NOTICE_URL,
    },
  };
}
