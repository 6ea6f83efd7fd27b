import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { signInSchema, signUpSchema } from '../../../../domain/riders/email';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { IconButton } from '../../../components/IconButton';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../i18n/useText';
import { sendPasswordReset, signInWithEmail, signUpWithEmail } from '../../../services/authService';
import { showToast } from '../../../services/toastService';

export function EmailForm(): ReactNode {
  const { t, format } = useText();
  const [isNew, setIsNew] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const { busy, run } = useAction();
  const form = useForm({
    resolver: zodResolver(isNew ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = form.handleSubmit(({ email, password }) =>
    run(() => (isNew ? signUpWithEmail : signInWithEmail)(email, password)),
  );

  const resetting = useAction();
  async function resetPassword(): Promise<void> {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    await sendPasswordReset({ email: form.getValues('email'), language: format.language });
    showToast('success', t('welcome.resetSent'));
  }

  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label={t('welcome.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('welcome.password')}
        hint={isNew ? t('invalid.shortPassword') : undefined}
        secureTextEntry={!revealed}
        autoCapitalize="none"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
        trailing={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'welcome.hidePassword' : 'welcome.showPassword')}
            color="secondary"
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      <Button label={t(isNew ? 'welcome.signUp' : 'welcome.signIn')} busy={busy} onPress={() => submit()} />
      <Button
        kind="secondary"
        label={t(isNew ? 'welcome.toSignIn' : 'welcome.toSignUp')}
        onPress={() => setIsNew(!isNew)}
      />
      {!isNew && (
        <Button
          kind="link"
          label={t('welcome.forgot')}
          busy={resetting.busy}
          onPress={() => resetting.run(resetPassword)}
        />
      )}
    </>
  );
}
