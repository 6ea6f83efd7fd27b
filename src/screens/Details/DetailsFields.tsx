import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { maskIdNumber } from '../../../domain/riders/identity';
import { displayPhone } from '../../../domain/riders/phone';
import { isLicensedAt, type Details } from '../../../domain/riders/profile';
import { readTypedDate } from '../../../domain/riders/typed-date';
import { bangkokMidnight } from '../../../domain/time';
import { Button } from '../../components/Button';
import { Field, PRIVATE_INPUT, type FieldProps } from '../../components/Field';
import { FormField } from '../../components/FormField';
import { SwitchRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { useNow } from '../../hooks/useNow';
import { useSignInMethod } from '../../hooks/useSignInMethod';
import { useText } from '../../i18n/useText';
import type { DetailsForm } from './useDetailsForm';

export function DetailsFields({ form, save, onChangePhone }: DetailsForm & { onChangePhone?(): void }): ReactNode {
  const { t, format } = useText();
  const now = useNow();
  const { control } = form;
  const [maskedId, setMaskedId] = useState(() => maskIdNumber(form.getValues('idNumber')));
  const expiry = useWatch({ control, name: 'licenceExpiry' });
  const [expiryBeforeLifetime, setExpiryBeforeLifetime] = useState('');
  const signInPhone = useSignInMethod()?.phone;
  const afterPhone = maskedId ? 'licenceNo' : 'idNumber';
  const reading = readTypedDate(expiry ?? '');
  const date = 'date' in reading ? reading.date : null;
  const thenTo = (next: keyof Details): Partial<FieldProps> => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  });

  function retypeId(): void {
    form.setValue('idNumber', '', { shouldDirty: true });
    setMaskedId('');
  }

  function setLifetime(isLifetime: boolean): void {
    if (expiry !== null) setExpiryBeforeLifetime(expiry);
    form.setValue('licenceExpiry', isLifetime ? null : expiryBeforeLifetime, { shouldDirty: true });
  }

  return (
    <>
      <FormField
        control={control}
        name="fullName"
        label={t('profile.fullName')}
        autoCapitalize="words"
        autoComplete="name"
        {...thenTo(signInPhone ? afterPhone : 'phone')}
      />
      {signInPhone ? (
        <Field
          label={t('profile.phone')}
          value={displayPhone(signInPhone)}
          hint={t('profile.signInPhoneHint')}
          readOnly
          trailing={onChangePhone && <Button kind="link" label={t('welcome.changePhone')} onPress={onChangePhone} />}
        />
      ) : (
        <FormField
          control={control}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          {...thenTo(afterPhone)}
        />
      )}
      {maskedId ? (
        <Field
          label={t('profile.idNumber')}
          value={maskedId}
          readOnly
          trailing={<Button kind="link" label={t('profile.change')} onPress={retypeId} />}
        />
      ) : (
        <FormField
          control={control}
          name="idNumber"
          label={t('profile.idNumber')}
          {...PRIVATE_INPUT}
          {...thenTo('licenceNo')}
        />
      )}
      <FormField
        control={control}
        name="licenceNo"
        label={t('profile.licenceNo')}
        {...PRIVATE_INPUT}
        {...(expiry !== null && thenTo('licenceExpiry'))}
      />
      <SwitchRow
        title={t('profile.lifetime')}
        hint={t('profile.lifetimeHint')}
        value={expiry === null}
        onChange={setLifetime}
      />
      {expiry !== null && (
        <FormField
          control={control}
          name="licenceExpiry"
          label={t('profile.licenceExpiry')}
          // Spelling the date out shows a rider who put the month first.
          hint={date ? format.date(bangkokMidnight(date)) : t('profile.dateHint')}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="done"
          onSubmitEditing={save}
        />
      )}
      {!isLicensedAt({ licenceExpiry: date }, now) && <Notice tone="warning" message={t('profile.expired')} />}
    </>
  );
}
