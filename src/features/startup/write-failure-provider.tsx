import { usePathname } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { WriteFailureContext } from '../../hooks/use-transaction';
import { useServices } from '../../services/services';
import { Button } from '../../ui/controls/button';
import { TextButton } from '../../ui/controls/text-button';
import { SheetsSuppressedContext } from '../../ui/screen/sheet';
import { SheetOverlay } from '../../ui/screen/sheet-overlay';
import { useAnnouncement } from '../../ui/text/use-announcement';

interface WriteFailureOverlayProps {
  retry: () => void;
  onClose: () => void;
}

function WriteFailureOverlay({ retry, onClose }: WriteFailureOverlayProps) {
  const { t } = useTranslation(['startup', 'common']);
  const { backButton } = useServices();
  useAnnouncement(t('writeFailure.title'));
  useEffect(() => backButton.interceptPresses(onClose), [backButton, onClose]);

  // A deep link can remove the screen whose write failed, and `retry` with it.
  const pathname = usePathname();
  const [failurePathname] = useState(pathname);
  useEffect(() => {
    if (pathname !== failurePathname) onClose();
  }, [failurePathname, onClose, pathname]);

  function closeAndRetry() {
    onClose();
    retry();
  }

  return (
    <View style={styles.overlay}>
      <SheetOverlay
        pose="thinking"
        title={t('writeFailure.title')}
        message={t('writeFailure.message')}
        onClose={onClose}
      >
        <Button label={t('common:retry')} onPress={closeAndRetry} />
        <TextButton label={t('common:close')} onPress={onClose} />
      </SheetOverlay>
    </View>
  );
}

export function WriteFailureProvider({ children }: { children: ReactNode }) {
  const [failure, setFailure] = useState<{ retry: () => void } | null>(null);
  const clearFailure = useCallback(() => setFailure(null), []);
  const reportFailure = useCallback((retry: () => void) => {
    Keyboard.dismiss();
    setFailure({ retry });
  }, []);

  return (
    <WriteFailureContext value={reportFailure}>
      <SheetsSuppressedContext value={failure !== null}>
        {/* A flattened view that becomes real would detach and reattach every screen. */}
        <View collapsable={false} aria-hidden={failure !== null} style={styles.app}>
          {children}
        </View>
      </SheetsSuppressedContext>
      {failure && <WriteFailureOverlay retry={failure.retry} onClose={clearFailure} />}
    </WriteFailureContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  overlay: { position: 'absolute', inset: 0 },
});
