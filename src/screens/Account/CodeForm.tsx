import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CALLABLE_INPUTS } from '../../../domain/callables';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../i18n/useText';

const resolver = zodResolver(CALLABLE_INPUTS.checkSignInCode.pick({ code: true }));

interface Props {
  hint: string;
  submitLabel: string;
  onCode(code: string): Promise<void>;
}

export function CodeForm({ hint, submitLabel, onCode }: Props): ReactNode {
  const { t } = useText();
  const { busy, run } = useAction();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const submit = form.handleSubmit(({ code }) => run(() => onCode(code)));
  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label={t('welcome.code')}
        hint={hint}
        autoFocus
        inputMode="numeric"
        autoComplete={process.env.EXPO_OS === 'android' ? 'sms-otp' : 'one-time-code'}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={submitLabel} busy={busy} onPress={() => submit()} />
    </>
  );
}
