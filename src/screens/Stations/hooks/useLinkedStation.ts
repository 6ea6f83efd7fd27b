import { useEffect, useEffectEvent } from 'react';
import type { TabProps } from '../../../types/routes';
import type { FinderEvent } from '../finderState';

/** Keeps the route's `stations/<id>` and the selection in step, whichever changes first. */
export function useLinkedStation(
  { route, navigation }: TabProps<'Stations'>,
  selectedId: string | undefined,
  send: (event: FinderEvent) => void,
): void {
  const linkedId = route.params?.stationId;
  const followLink = useEffectEvent((id: string | undefined) => id !== selectedId && send({ type: 'linked', id }));
  const updateLink = useEffectEvent(
    (id: string | undefined) => id !== linkedId && navigation.setParams({ stationId: id }),
  );
  useEffect(() => void followLink(linkedId), [linkedId]);
  useEffect(() => void updateLink(selectedId), [selectedId]);
}
