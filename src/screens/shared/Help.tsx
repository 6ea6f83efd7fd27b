import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { displayPhone } from '../../../domain/riders/phone';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useText } from '../../i18n/useText';
import { links } from '../../services/appInfoService';

interface Props {
  look: 'icon' | 'link' | 'row';
  /** The station or rental in question, as the rider should quote it. */
  reference?: string;
}

/** The way to support. A build with no support link shows nothing. */
export function Help({ look, reference }: Props): ReactNode {
  const { t } = useText();
  const openLink = useOpenLink();
  const [isOpen, setOpen] = useState(false);
  const { supportUrl } = links;
  if (!supportUrl) return null;

  const phone = /^tel:(.+)/.exec(supportUrl)?.[1];
  const opener = { icon: 'help-circle-outline', onPress: () => setOpen(true) } as const;
  return (
    <>
      {look === 'icon' && <IconButton label={t('help.title')} {...opener} />}
      {look === 'link' && <Button kind="link" label={t('help.title')} {...opener} />}
      {look === 'row' && <MenuRow title={t('help.title')} hint={t('help.hint')} {...opener} />}
      {isOpen && (
        <Dialog title={t('help.title')} onClose={() => setOpen(false)}>
          <View>
            <Text color="label">{t(reference ? 'help.quote' : 'help.hint')}</Text>
            {reference ? (
              <Text bold selectable size="title">
                {reference}
              </Text>
            ) : null}
          </View>
          <Button
            icon={phone ? 'call-outline' : 'chatbubble-ellipses-outline'}
            label={phone ? t('help.call', { phone: displayPhone(phone) }) : t('help.chat')}
            onPress={() => openLink(supportUrl)}
          />
        </Dialog>
      )}
    </>
  );
}
