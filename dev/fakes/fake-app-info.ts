import { version } from '../../package.json';
import type { AppInfo } from '../../src/services/services';

export const FAKE_APP_INFO: AppInfo = {
  version,
  privacyPolicyUrl: 'https://example.com/privacy',
  legalNoticeUrl: 'https://example.com/legal-notice',
};
