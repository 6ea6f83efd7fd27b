import type { IncomingHttpHeaders } from 'node:http';
import { CALLABLE_INPUTS, type Answer, type CallableName, type Input, type Outputs } from '../../domain/callables';
import { Refusal } from '../../domain/reasons';
import { deleteAccount } from './accounts/deleteAccount';
import { sendPasswordReset } from './accounts/passwordReset';
import { checkSignInCode, sendSignInCode } from './accounts/phoneSignIn';
import type { Call, Context } from './context';
import { recheckPayment, startPayment } from './payments/pay';
import { receiveWebhook } from './payments/webhook';
import { cancelRental } from './rentals/cancelRental';
import { confirmPickup } from './rentals/confirmPickup';
import { createRental } from './rentals/createRental';
import { returnRental } from './rentals/returnRental';
import { swapBattery } from './swaps/swapBattery';
import { sweep } from './sweep';

const HANDLERS: { [Name in CallableName]: (call: Call, input: Input<Name>) => Promise<Outputs[Name]> } = {
  createRental,
  cancelRental,
  confirmPickup,
  returnRental,
  swapBattery,
  startPayment,
  recheckPayment,
  deleteAccount,
  sendSignInCode,
  checkSignInCode,
  sendPasswordReset,
  getServerTime: async ({ clock }) => ({ now: clock() }),
};

export interface Backend {
  call<Name extends CallableName>(
    name: Name,
    data: unknown,
    caller: Pick<Call, 'uid' | 'address'>,
  ): Promise<Answer<Name>>;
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
        if (error instanceof Refusal) return { reason: error.reason };
        throw error;
      }
    },
    webhook: (rawBody, headers) => receiveWebhook(context, rawBody, headers),
    sweep: () => sweep(context),
  };
}
