import { useEffect, useEffectEvent, useReducer, useState } from 'react';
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
  const { stationId: linkedId, startsAfresh } = route.params ?? {};
  const [state, dispatch] = useReducer(finderReducer, linkedId, initialFinder);
  const send = useLatestCallback((event: FinderEvent) => {
    if (state.panel.kind === 'search' && finderReducer(state, event).panel.kind !== 'search') Keyboard.dismiss();
    dispatch(event);
  });

  const selectedId = selectedIdOf(state.panel);
  // In the render, so that no effect sees the screen in view with the state from before the link.
  const [followed, setFollowed] = useState(route.params);
  if (route.params !== followed) {
    setFollowed(route.params);
    const isNewLink = linkedId !== followed?.stationId && linkedId !== selectedId;
    if (startsAfresh || (isNewLink && linkedId !== undefined)) dispatch({ type: 'restarted', stationId: linkedId });
    else if (isNewLink) dispatch({ type: 'closed' });
  }

  const updateLink = useEffectEvent(() => {
    if (startsAfresh || selectedId !== linkedId)
      navigation.setParams({ stationId: selectedId, startsAfresh: undefined });
  });
  useEffect(() => updateLink(), [selectedId, startsAfresh]);
  return [state, send];
}
