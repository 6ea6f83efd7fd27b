import { useEffect, useRef } from 'react';
import type { PlaceChoice } from '../../../../domain/places/finder';
import type { Station } from '../../../../domain/stations/station';
import { tidyTyped } from '../../../../domain/typed-text';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { useUiDispatch } from '../../../hooks/useStore';
import { searchUsed } from '../../../store/slices/finderSlice';
import type { FinderState, Send } from '../finderState';
import type { Results } from './useResults';

// Anything longer was pasted, and is most likely a customer's address.
const MAX_REMEMBERED_LENGTH = 40;

interface SearchActions {
  chooseStation(station: Station): void;
  choosePlace(choice: PlaceChoice): void;
  /** The keyboard's Search key. */
  submit(): void;
  /** The back arrow, and Android's Back. */
  goBack(): void;
}

/** The ways out of a search. */
export function useSearchActions({ query, panel }: FinderState, results: Results, send: Send): SearchActions {
  const dispatch = useUiDispatch();
  const { found, list, matchCount, isIndexing } = results;

  function remember(): void {
    const text = found?.reading ?? tidyTyped(query);
    if (text && text.length <= MAX_REMEMBERED_LENGTH) dispatch(searchUsed(text));
  }
  const chooseStation = useLatestCallback(({ id }: Station) => {
    remember();
    send({ type: 'stationChosen', id });
  });
  const choosePlace = useLatestCallback((choice: PlaceChoice) => {
    remember();
    send({ type: 'placeChosen', choice });
  });
  const submittedTooSoon = useRef<string | null>(null);
  const submit = useLatestCallback(() => {
    submittedTooSoon.current = isIndexing && found && !found.choice ? query : null;
    if (submittedTooSoon.current !== null) return;
    if (found?.choice) return choosePlace(found.choice);
    const [only] = list.count === 1 ? list.all() : [];
    if (only) return chooseStation(only);
    if (matchCount > 0) remember();
    // With no station to show, the places on offer, or the advice, are of more use than an empty map.
    if (matchCount > 0 || !found) send({ type: 'closed' });
  });
  // A rider who pastes and presses Search can be quicker than the index.
  useEffect(() => {
    if (panel.kind === 'search' && submittedTooSoon.current === query) submit();
    else submittedTooSoon.current = null;
  }, [results, query, panel, submit]);
  const goBack = useLatestCallback(() => {
    const choice = panel.kind === 'search' ? found?.choice : null;
    const isOnlyAnswer = choice && (matchCount === 0 || choice.words !== '');
    send(isOnlyAnswer ? { type: 'placeChosen', choice } : { type: 'closed' });
  });
  return { chooseStation, choosePlace, submit, goBack };
}
