import { adapters, SECRET_NAMES } from './adapters';
import { cloudFunctions } from './cloud';

export const {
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
  getServerTime,
  paymentWebhook,
  sweep,
} = cloudFunctions(adapters, SECRET_NAMES);
