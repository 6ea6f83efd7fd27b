import { adapters, SECRET_NAMES } from './adapters';
import { cloudFunctions } from './cloud';

export const {
  createRental,
  cancelRental,
  confirmPickup,
  reportBikeMissing,
  returnRental,
  swapBattery,
  cancelSwap,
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
  getServerTime,
  paymentWebhook,
  sweep,
  packStations,
} = cloudFunctions(adapters, SECRET_NAMES);
