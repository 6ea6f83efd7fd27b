import type { Firestore } from 'firebase-admin/firestore';
import type { Adapters } from '../../functions/src/context';

const OUTBOX = 'devOutbox';

interface Message {
  to: string;
  text: string;
}

export function fakeSenders(db: Firestore): Pick<Adapters, 'sms' | 'mail'> {
  const sender = {
    send: async (message: Message) => void (await db.collection(OUTBOX).add({ ...message, sentAt: new Date() })),
  };
  return { sms: sender, mail: sender };
}

export async function latestMessages(db: Firestore): Promise<Message[]> {
  const { docs } = await db.collection(OUTBOX).orderBy('sentAt', 'desc').limit(5).get();
  return docs.map((message) => message.data() as Message);
}

export function printMessages(db: Firestore): void {
  db.collection(OUTBOX).onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges()) console.log(`\nTo ${doc.get('to')}: ${doc.get('text')}`);
  });
}
