import { useEffect, useEffectEvent, useReducer } from 'react';
import { Keyboard } from 'react-native';
import { useLatestCallback } from '../../../components/useLatestCallback';
import type { TabProps } from '../../../types/routes';
import {
  finderReducer,
  initialFinder,
  selectedIdOf,
  type FinderEvent,
  type FinderState,
  type Send,
} from '../finderState';

/** The finder's state, kept in step with the route's `stations/<id>` whichever changes first. */
export function useFinder({ route, navigation }: TabProps<'Stations'>): [FinderState, Send] {
  const { stationId: linkedId, nearRider } = route.params ?? {};
  const [state, dispatch] = useReducer(finderReducer, linkedId, initialFinder);
  const send = useLatestCallback((event: FinderEvent) => {
    if (state.panel.kind === 'search' && finderReducer(state, event).panel.kind !== 'search') Keyboard.dismiss();
    dispatch(event);
  });

  const selectedId = selectedIdOf(state.panel);
  const followLink = useEffectEvent((id: string | undefined) => {
    if (id !== selectedId) send(id === undefined ? { type: 'closed' } : { type: 'linked', id });
  });
  const updateLink = useEffectEvent((id: string | undefined) => {
    if (id !== linkedId) navigation.setParams({ stationId: id });
  });
  useEffect(() => followLink(linkedId), [linkedId]);
  useEffect(() => updateLink(selectedId), [selectedId]);

  useEffect(() => {
    if (!nearRider) return;
    send({ type: 'reset' });
    navigation.setParams({ nearRider: undefined });
  }, [nearRider, navigation, send]);
  return [state, send];
}
