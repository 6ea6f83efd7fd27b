import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CALLABLE_INPUTS } from '../../../../domain/callables';
import { displayPhone } from '../../../../domain/riders/phone';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../i18n/useText';
import { signInWithCode } from '../../../services/authService';

const resolver = zodResolver(CALLABLE_INPUTS.checkSignInCode.pick({ code: true }));

export interface Challenge {
  challengeId: string;
  phone: string;
}

export function CodeForm({ challengeId, phone }: Challenge): ReactNode {
  const { t } = useText();
  const { busy, run } = useAction();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const submit = form.handleSubmit(({ code }) => run(() => signInWithCode({ challengeId, phone, code })));
  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label={t('welcome.code')}
        hint={t('welcome.codeSent', { phone: displayPhone(phone) })}
        autoFocus
        inputMode="numeric"
        autoComplete={process.env.EXPO_OS === 'android' ? 'sms-otp' : 'one-time-code'}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('welcome.signIn')} busy={busy} onPress={() => submit()} />
    </>
  );
}
