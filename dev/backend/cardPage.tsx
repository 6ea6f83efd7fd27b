import { formatThb, toThb } from '../../domain/money';
import { idSchema } from '../../domain/stored';
import { bangkokClock } from '../../domain/time';
import type { FakeGateway } from './FakeGateway';
import { htmlPage } from './htmlPage';

const TITLE = 'Fake card payment';

/** The page on which a provider would take the card. `answer` is the button that was pressed, if any. */
export async function cardPage(gateway: FakeGateway, paymentId: unknown, answer?: unknown): Promise<string> {
  const id = idSchema.safeParse(paymentId).data;
  const entry = id ? await gateway.entryOf(id) : undefined;
  if (!id || !entry?.request) return htmlPage(TITLE, <p>There is no such payment.</p>);

  const { providerRef } = entry.result;
  const isOpen = (await gateway.status(id, providerRef)).status === 'pending';
  if (isOpen && (answer === 'succeed' || answer === 'decline')) await gateway.finish(id, answer);
  const result = await gateway.status(id, providerRef);
  const { attempt, payer, expiresAt, returnUrl } = entry.request;
  return htmlPage(
    TITLE,
    <>
      <p>
        <b>{formatThb(toThb(entry.askedSatang))}</b> from {payer.email ?? payer.phone}, attempt {attempt}.
      </p>
      {result.status === 'pending' ? (
        <form method="post">
          <p>Pay by {bangkokClock(expiresAt).format('HH:mm')}.</p>
          <button name="answer" value="succeed">
            Pay
          </button>
          <button name="answer" value="decline">
            Decline
          </button>
        </form>
      ) : (
        <p>
          {result.status === 'failed' ? `Not paid: ${result.reason.replace('_', ' ')}.` : 'Paid.'}{' '}
          <a href={returnUrl}>Return to PaiTor</a>, or in a browser close this tab.
        </p>
      )}
    </>,
  );
}
