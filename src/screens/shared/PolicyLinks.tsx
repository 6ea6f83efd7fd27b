import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useText } from '../../i18n/useText';
import { links } from '../../services/appInfoService';

const POLICIES = ['privacyUrl', 'termsUrl'] as const;

export function PolicyLinks(): ReactNode {
  const { t } = useText();
  const openLink = useOpenLink();
  return (
    <ButtonPair>
      {POLICIES.map((policy) => {
        const url = links[policy];
        return url ? (
          <Button key={policy} role="link" kind="link" label={t(`help.${policy}`)} onPress={() => openLink(url)} />
        ) : null;
      })}
    </ButtonPair>
  );
}
