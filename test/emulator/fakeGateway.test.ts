import { describeGatewayContract } from '../support/gatewayContract';
import { world } from '../support/world';

describeGatewayContract('the fake gateway', async () => {
  await world.reset();
  const { gateway } = world;
  await gateway.setNextOutcome('hang');
  return {
    gateway,
    complete: (paymentId, outcome) =>
      new Promise((resolve, reject) => {
        gateway.deliver = resolve;
        gateway.finish(paymentId, outcome).catch(reject);
      }),
    netSatang: async () => Math.round((await world.netThb()) * 100),
  };
});
