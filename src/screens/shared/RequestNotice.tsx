import type { ReactNode } from 'react';
import { reasonOf, type Reason } from '../../../domain/reasons';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RequestState } from '../../hooks/useRequest';
import { describeFailure } from '../../i18n/describeFailure';
import { useText } from '../../i18n/useText';
import { Help } from './Help';

export interface Step {
  label: string;
  onPress(): void;
}

/** What the rider can do about a refusal, where trying again would not help. */
export type NextSteps = Partial<Record<Reason, Step | 'help'>>;

function useUsualSteps(): NextSteps {
  const { t } = useText();
  const go = useAppNavigation();
  const editDetails = { label: t('profile.edit'), onPress: () => go.to('EditDetails') };
  const toHome = { label: t('common.toHome'), onPress: () => go.toTab('Home') };
  const toBrands = { label: t('booking.seeBrands'), onPress: () => go.toTab('Rent') };
  const toStations = { label: t('swaps.findStation'), onPress: go.toChargedStations };
  return {
    profile_incomplete: editDetails,
    licence_expired: editDetails,
    one_rental: toHome,
    money_owed: toHome,
    nothing_to_pay: toHome,
    not_paid: toHome,
    not_riding: toHome,
    already_picked_up: toHome,
    rental_ended: toBrands,
    not_offered: toBrands,
    no_bike: toBrands,
    station_closed: toStations,
    station_empty: toStations,
    station_out_of_service: toStations,
    station_not_ready: toStations,
    id_in_use: 'help',
    too_many_scans: 'help',
    too_many_reports: 'help',
  };
}

interface Props {
  request: RequestState;
  steps?: NextSteps;
  /** What the rider quotes to support. */
  reference?: string;
}

/** Why a request failed, with the next step as a button. */
export function RequestNotice({ request, steps, reference }: Props): ReactNode {
  const { t } = useText();
  const usualSteps = useUsualSteps();
  if (!request.refusal) return null;

  const reason = reasonOf(request.refusal);
  if (request.isOutcomeUnknown) {
    return (
      <>
        <Notice tone="warning" message={t(reason === 'unexpected' ? 'common.serverSilent' : 'common.answerLost')} />
        <Button kind="secondary" label={t('payments.check')} busy={request.busy} onPress={request.checkOutcome} />
      </>
    );
  }
  const step = steps?.[reason] ?? usualSteps[reason];
  return (
    <>
      <Notice tone="error" message={describeFailure(request.refusal, t)} />
      {step === 'help' && <Help look="link" reference={reference} />}
      {typeof step === 'object' && (
        <Button
          kind="secondary"
          label={step.label}
          onPress={() => {
            request.dismiss();
            step.onPress();
          }}
        />
      )}
    </>
  );
}
