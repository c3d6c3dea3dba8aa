import { router } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services';
import { Icon } from '../../ui/controls/icon';
import { LinkRow } from '../../ui/controls/list-row';
import { FeedbackRows } from '../../ui/screen/feedback-links';
import { TitledPanel } from './titled-panel';
import { WebLinkRow } from './web-link-row';

export function SupportLinks() {
  const { appInfo } = useServices();
  const { t } = useTranslation('settings');
  return (
    <TitledPanel title={t('sections.support')}>
      <FeedbackRows poemNumber={null} />
      <LinkRow
        title={t('about.link')}
        leading={<Icon glyph={InfoIcon} color="secondary" />}
        onPress={() => router.navigate('/about')}
      />
      <WebLinkRow
        title={t('privacyPolicy')}
        leading={<Icon glyph={ShieldCheckIcon} color="secondary" />}
        url={appInfo.privacyPolicyUrl}
      />
      <WebLinkRow
        title={t('legalNotice')}
        leading={<Icon glyph={StorefrontIcon} color="secondary" />}
        url={appInfo.legalNoticeUrl}
      />
    </TitledPanel>
  );
}
