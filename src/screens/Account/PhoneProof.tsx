import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CALLABLE_INPUTS, type Input } from '../../../domain/callables';
import { displayPhone } from '../../../domain/riders/phone';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { FormField } from '../../components/FormField';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n/useText';
import type { SentCode } from '../../store/slices/draftSlice';
import { CodeForm } from './CodeForm';
import { useSentCode } from './useSentCode';

// A number gets only three codes in half an hour, and a text can take this long.
const RESEND_AFTER_MS = 30_000;
const resolver = zodResolver(CALLABLE_INPUTS.sendSignInCode.pick({ phone: true }));

function ResendButton({ sentAt, ...button }: { sentAt: number; busy: boolean; onPress(): void }): ReactNode {
  const { t, format } = useText();
  const leftMs = Math.min(RESEND_AFTER_MS, sentAt + RESEND_AFTER_MS - useNow(1000));
  const label = leftMs > 0 ? t('welcome.resendIn', { time: format.countdown(leftMs) }) : t('welcome.resend');
  return <Button kind="link" label={label} disabled={leftMs > 0} {...button} />;
}

interface Props {
  purpose: SentCode['purpose'];
  phoneLabel: string;
  submitLabel: string;
  prove(attempt: Input<'checkSignInCode'>): Promise<void>;
}

/** Takes a phone number, and then the code that was texted to it. */
export function PhoneProof({ purpose, phoneLabel, submitLabel, prove }: Props): ReactNode {
  const { t } = useText();
  const { sent, resendCount, busy, send, forget } = useSentCode(purpose);
  const form = useForm({ resolver, defaultValues: { phone: '' } });
  const submit = form.handleSubmit(({ phone }) => send(phone));

  if (sent) {
    const { challengeId, phone, sentAt, isUnconfirmed } = sent;
    return (
      <>
        <CodeForm
          key={resendCount}
          hint={t(isUnconfirmed ? 'welcome.codeMayCome' : 'welcome.codeSent', { phone: displayPhone(phone) })}
          submitLabel={submitLabel}
          onCode={(code) => prove({ challengeId, phone, code }).then(forget)}
        />
        <ButtonPair>
          <ResendButton sentAt={isUnconfirmed ? 0 : sentAt} busy={busy} onPress={() => send(phone)} />
          <Button kind="link" label={t('welcome.changePhone')} onPress={forget} />
        </ButtonPair>
      </>
    );
  }
  return (
    <>
      <FormField
        control={form.control}
        name="phone"
        label={phoneLabel}
        hint={t('profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('welcome.sendCode')} busy={busy} onPress={() => submit()} />
    </>
  );
}
