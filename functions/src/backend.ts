import type { IncomingHttpHeaders } from 'node:http';
import { CALLABLE_INPUTS, type Answer, type CallableName, type Input, type Outputs } from '../../domain/callables';
import { Refusal } from '../../domain/reasons';
import { changePhone } from './accounts/changePhone';
import { deleteAccount } from './accounts/deleteAccount';
import { sendPasswordReset } from './accounts/passwordReset';
import { checkSignInCode, sendSignInCode } from './accounts/phoneSignIn';
import { getRequestOutcome, idempotent } from './accounts/runIdempotent';
import type { Call, Caller, Context } from './context';
import { abandonPayment, recheckPayment, startPayment } from './payments/pay';
import { receiveWebhook } from './payments/webhook';
import { setPayoutAccount } from './refunds/payoutAccounts';
import { cancelRental } from './rentals/cancelRental';
import { createRental } from './rentals/createRental';
import { confirmPickup, reportBikeMissing } from './rentals/pickup';
import { returnRental } from './rentals/returnRental';
import { cancelSwap, swapBattery } from './swaps/swapBattery';
import { sweep } from './sweep';

const HANDLERS: { [Name in CallableName]: (call: Call, input: Input<Name>) => Promise<Outputs[Name]> } = {
  createRental,
  cancelRental: idempotent('rentals', cancelRental),
  confirmPickup: idempotent('rentals', confirmPickup),
  reportBikeMissing: idempotent('rentals', reportBikeMissing),
  returnRental: idempotent('rentals', returnRental),
  swapBattery: idempotent('swaps', swapBattery),
  cancelSwap: idempotent('swaps', cancelSwap),
  startPayment,
  abandonPayment,
  recheckPayment,
  getRequestOutcome,
  setPayoutAccount,
  deleteAccount,
  sendSignInCode,
  checkSignInCode,
  changePhone,
  sendPasswordReset,
  getServerTime: async ({ clock }) => ({ now: clock() }),
};

export interface Backend {
  call<Name extends CallableName>(name: Name, data: unknown, caller: Caller): Promise<Answer<Name>>;
  /** Resolves to the HTTP status. */
  webhook(rawBody: Buffer, headers: IncomingHttpHeaders): Promise<number>;
  sweep(): Promise<void>;
}

export function createBackend(context: Context): Backend {
  return {
    async call(name, data, caller) {
      const input = CALLABLE_INPUTS[name].safeParse(data);
      if (!input.success) return { reason: 'invalid_input' };
      try {
        return { record: await HANDLERS[name]({ ...context, ...caller, name }, input.data as Input<typeof name>) };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { reason, retryAfterMs } = error;
        return retryAfterMs ? { reason, retryAfterMs } : { reason };
      }
    },
    webhook: (rawBody, headers) => receiveWebhook(context, rawBody, headers),
    sweep: () => sweep(context),
  };
}
