import type { ReactNode } from 'react';
import { placeName, type Station } from '../../../../domain/stations/station';
import { Button } from '../../../components/Button';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../i18n/useText';
import { sharePlace } from '../../../services/shareService';
import { showToast } from '../../../services/toastService';

export function ShareButton({ station }: { station: Station }): ReactNode {
  const { t, format } = useText();
  const { run } = useAction();
  async function share(): Promise<void> {
    if (!(await sharePlace(placeName(station, format.language), station)))
      showToast('error', t('stations.shareFailed'));
  }
  return <Button kind="link" icon="share-social-outline" label={t('stations.share')} onPress={() => run(share)} />;
}
