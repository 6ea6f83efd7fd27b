import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { formatThb } from '../../../domain/money';
import { payoutAccountSchema } from '../../../domain/riders/payout-account';
import { Button } from '../../components/Button';
import { PRIVATE_INPUT } from '../../components/Field';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useDeleteAccount, useSetPayoutAccount } from '../../hooks/useAccountActions';
import { useAccount } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import type { StackProps } from '../../types/routes';
import { Page } from '../shared/Page';

const KINDS = ['promptpay', 'bank'] as const;
const BLANK = { kind: KINDS[0], number: '', bank: '', holder: '' };
const resolver = zodResolver(payoutAccountSchema);

export function PayoutAccountScreen({ route }: StackProps<'PayoutAccount' | 'FinalPayout'>): ReactNode {
  const { t } = useText();
  const { payoutAccount: current, payoutDueThb = 0 } = useAccount().value ?? {};
  const [save, erase] = [useSetPayoutAccount(), useDeleteAccount()];
  const isDeleting = route.name === 'FinalPayout';
  const request = isDeleting ? erase : save;
  const { control, handleSubmit } = useForm({ resolver, defaultValues: BLANK });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const submit = handleSubmit((account) => request.send(account));

  const footer = (
    <Button
      kind={isDeleting ? 'danger' : 'primary'}
      label={t(isDeleting ? 'payouts.saveAndDelete' : 'profile.save')}
      busy={request.busy}
      onPress={() => submit()}
    />
  );
  return (
    <Page title={t('payouts.title')} footer={footer}>
      {payoutDueThb > 0 && (
        <Notice tone="info" icon="wallet-outline" message={t('payouts.waiting', { amount: formatThb(payoutDueThb) })} />
      )}
      <Text size="small" color="label">
        {t(isDeleting ? 'payouts.beforeDeleting' : 'payouts.why')}
        {current && ` ${t(`payouts.goesTo.${current.kind}`, current)}`}
      </Text>
      <Segments
        label={t('payouts.title')}
        options={KINDS}
        value={kind}
        nameOf={(option) => t(`payouts.kinds.${option}`)}
        onChange={setKind}
      />
      <FormField
        control={control}
        name="number"
        label={t(`payouts.numbers.${kind}`)}
        hint={kind === 'promptpay' ? t('invalid.promptPay') : undefined}
        inputMode={kind === 'promptpay' ? 'tel' : 'text'}
        {...PRIVATE_INPUT}
      />
      {kind === 'bank' && (
        <>
          <FormField control={control} name="bank" label={t('payouts.bank')} autoCapitalize="words" />
          <FormField control={control} name="holder" label={t('payouts.holder')} autoComplete="name" />
        </>
      )}
    </Page>
  );
}
