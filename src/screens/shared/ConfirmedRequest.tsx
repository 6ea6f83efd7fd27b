import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Confirm';
import type { Request } from '../../hooks/useRequest';
import { RequestNotice } from './RequestNotice';

interface Props {
  request: Request;
  label: string;
  title: string;
  message: string;
  actionLabel: string;
}

/** A link that asks first, then sends its request, and shows beside itself why that failed. */
export function ConfirmedRequest({ request, label, ...question }: Props): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <RequestNotice request={request} />
      <Button kind="link" label={label} busy={request.busy} onPress={() => setAsking(true)} />
      {isAsking && <Confirm {...question} onConfirm={request.send} onClose={() => setAsking(false)} />}
    </>
  );
}
