import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { maskIdNumber } from '../../../domain/riders/identity';
import { isLicensedAt, type Details } from '../../../domain/riders/profile';
import { readTypedDate } from '../../../domain/riders/typed-date';
import { bangkokMidnight } from '../../../domain/time';
import { Button } from '../../components/Button';
import { Field, type FieldProps } from '../../components/Field';
import { FormField } from '../../components/FormField';
import { SwitchRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n/useText';
import type { DetailsForm } from './useDetailsForm';

// Keeps these numbers out of the device's autofill store.
const PRIVATE = { autoCapitalize: 'characters', autoComplete: 'off', importantForAutofill: 'no' } as const;

export function DetailsFields({ form, save }: DetailsForm): ReactNode {
  const { t, format } = useText();
  const now = useNow();
  const { control } = form;
  const [maskedId, setMaskedId] = useState(() => maskIdNumber(form.getValues('idNumber')));
  const expiry = useWatch({ control, name: 'licenceExpiry' });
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

  return (
    <>
      <FormField
        control={control}
        name="fullName"
        label={t('profile.fullName')}
        autoCapitalize="words"
        autoComplete="name"
        {...thenTo('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        {...thenTo(maskedId ? 'licenceNo' : 'idNumber')}
      />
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
          {...PRIVATE}
          {...thenTo('licenceNo')}
        />
      )}
      <FormField
        control={control}
        name="licenceNo"
        label={t('profile.licenceNo')}
        {...PRIVATE}
        {...(expiry !== null && thenTo('licenceExpiry'))}
      />
      <SwitchRow
        title={t('profile.lifetime')}
        hint={t('profile.lifetimeHint')}
        value={expiry === null}
        onChange={(lifetime) => form.setValue('licenceExpiry', lifetime ? null : '', { shouldDirty: true })}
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
