import { useState, type ReactNode } from 'react';
import { DATA_CREDITS } from '../../../domain/places/credits';
import { Dialog } from '../../components/Dialog';
import { MenuRow } from '../../components/MenuRow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useText } from '../../i18n/useText';

export function DataCredits(): ReactNode {
  const { t } = useText();
  const openLink = useOpenLink();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="map-outline"
        title={t('profile.credits')}
        hint={t('profile.creditsHint')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('profile.credits')} onClose={() => setOpen(false)}>
          {DATA_CREDITS.map(({ name, licence, url }) => (
            <MenuRow key={name} title={name} hint={licence} onPress={() => openLink(url)} />
          ))}
        </Dialog>
      )}
    </>
  );
}
