import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../../../domain/geo';
import { placeAt } from '../../../../domain/places/landmark';
import type { Filters } from '../../../../domain/stations/filters';
import type { Station } from '../../../../domain/stations/station';
import type { Frame } from '../../../components/map/camera';
import type { MapSurface } from '../../../components/map/surface';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { useStarredIds } from '../../../hooks/useStars';
import { useStationNetwork } from '../../../hooks/useStations';
import type { Surroundings } from '../../../types/surroundings';
import { showsMap, type FinderState, type Mode, type Send } from '../finderState';
import { useAnswers } from '../hooks/useAnswers';
import { usePannedCentre } from '../hooks/usePannedCentre';
import type { Results } from '../hooks/useResults';
import { AnswerPager } from './AnswerPager';
import { MapButtons } from './MapButtons';
import { MapLoader, type MapStatus } from './MapLoader';
import { NoAnswer } from './NoAnswer';

interface Props {
  surface: MapSurface;
  mode: Mode;
  frame: Frame;
  finder: FinderState;
  filters: Filters;
  results: Results;
  selected: Station | null;
  surroundings: Surroundings;
  send: Send;
  onStatus(status: MapStatus): void;
}

function Pane(props: Props): ReactNode {
  const { surface, mode, frame, finder, filters, results, selected, surroundings, send, onStatus } = props;
  const { aim, query } = finder;
  const { list, order, found } = results;
  const origin = surroundings.place ?? surroundings.position;
  const request = useMemo(() => ({ aim, filters }), [aim, filters]);
  // In name order no station is a better answer than another.
  const answers = useAnswers(order === 'name' ? null : list, surroundings, request);
  const stations = useMemo(() => list.all(), [list]);
  const { stations: carded, page, turns } = answers;
  const scene = useMemo(
    () => ({ aim, frame, origin, answers: carded, page, turns, selected, stations }),
    [aim, frame, origin, carded, page, turns, selected, stations],
  );

  const { pannedCentre, ...panEvents } = usePannedCentre(scene);
  const listFromHere = useLatestCallback(() => {
    const centre = pannedCentre();
    if (centre) send({ type: 'pannedTo', place: placeAt(centre) });
  });
  const dropFlag = useLatestCallback((point: Point) =>
    send({ type: 'placeChosen', choice: { place: placeAt(point), words: query } }),
  );
  const select = useCallback(({ id }: Station) => send({ type: 'pinTapped', id }), [send]);
  const offer = useCallback(
    (here: Station[]) => send({ type: 'sameSpotTapped', ids: here.map(({ id }) => id) }),
    [send],
  );
  const close = useCallback(() => send({ type: 'closed' }), [send]);

  return (
    <>
      <MapLoader
        surface={surface}
        scene={scene}
        stock={useStationNetwork().stock}
        starredIds={useStarredIds()}
        surroundings={surroundings}
        covered={!showsMap(mode)}
        onSelect={select}
        onSameSpot={offer}
        onPress={close}
        onLongPress={dropFlag}
        onStatus={onStatus}
        {...panEvents}
      />
      {mode === 'map' && (
        <View style={styles.foot}>
          <MapButtons count={list.count} finder={finder} send={send} onOpenList={listFromHere} />
          {answers.stations.length === 0 && <NoAnswer results={results} />}
          {answers.stations.length > 0 && (
            <AnswerPager
              answers={answers}
              surroundings={surroundings}
              isSearched={found !== null}
              width={frame.width}
              onChoose={select}
            />
          )}
        </View>
      )}
    </>
  );
}

/** The map with its cards. While the list covers it, it rests, so typing and filtering never wait for clustering. */
export const MapPane = memo(Pane, (before, after) => !showsMap(before.mode) && !showsMap(after.mode));

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
