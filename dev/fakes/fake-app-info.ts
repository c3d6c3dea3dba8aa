import { version } from '../../package.json';
import type { AppInfo } from '../../src/services/services';

export const FAKE_APP_INFO: AppInfo = {
  version,
  supportEmail: 'support@example.com',
  privacyPolicyUrl: 'https://example.com/privacy',
  legalNoticeUrl: 'https://example.com/legal-notice',
};
