import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CALLABLE_INPUTS } from '../../../../domain/callables';
import { Button } from '../../../components/Button';
import { ButtonPair } from '../../../components/ButtonPair';
import { FormField } from '../../../components/FormField';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../i18n/useText';
import { call } from '../../../services/callService';
import { showToast } from '../../../services/toastService';
import { CodeForm, type Challenge } from './CodeForm';

const resolver = zodResolver(CALLABLE_INPUTS.sendSignInCode.pick({ phone: true }));

export function PhoneSignIn(): ReactNode {
  const { t, format } = useText();
  const { busy, run } = useAction();
  const form = useForm({ resolver, defaultValues: { phone: '' } });
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const sendCode = form.handleSubmit(({ phone }) =>
    run(async () => {
      setChallenge({ phone, ...(await call('sendSignInCode', { phone, language: format.language })) });
      if (challenge) showToast('success', t('welcome.resent'));
    }),
  );

  if (challenge) {
    return (
      <>
        <CodeForm key={challenge.challengeId} {...challenge} />
        <ButtonPair>
          <Button kind="link" label={t('welcome.resend')} busy={busy} onPress={() => sendCode()} />
          <Button kind="link" label={t('welcome.changePhone')} onPress={() => setChallenge(null)} />
        </ButtonPair>
      </>
    );
  }
  return (
    <>
      <FormField
        control={form.control}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={() => sendCode()}
      />
      <Button label={t('welcome.sendCode')} busy={busy} onPress={() => sendCode()} />
    </>
  );
}
