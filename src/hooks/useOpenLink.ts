import { useText } from '../i18n/useText';
import { openLink } from '../services/linkService';
import { showToast } from '../services/toastService';

/** Opens a page or another app, and says so when the device cannot. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useText();
  return async (url) => {
    if (!(await openLink(url))) showToast('error', t('common.linkFailed'));
  };
}
