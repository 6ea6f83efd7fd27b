import { use, type ReactNode } from 'react';
import type { Highlight } from '../../../domain/search/highlight';
import type { Station } from '../../../domain/stations/station';
import { scaledLines } from '../Text';
import { HighlightContext, Highlighted } from './Highlighted';

const NAME_LINES = 2;

interface Props {
  station: Station;
  name: string;
  area: string;
  isDimmed: boolean;
  /** The line between the name and the area. */
  trip: ReactNode;
  /** What comes before the area, on its line. */
  remarks: ReactNode;
}

function firstMatch(
  texts: (string | undefined)[],
  highlight: Highlight,
): { text: string; ranges: ReturnType<Highlight> } | null {
  for (const text of texts) {
    const ranges = text ? highlight(text) : [];
    if (text && ranges.length > 0) return { text, ranges };
  }
  return null;
}

/** A row's lines. The area gives way to a text that holds the match and that the row would otherwise not show. */
export function StationWords({ station, name, area, isDimmed, trip, remarks }: Props): ReactNode {
  const highlight = use(HighlightContext);
  const nameRanges = highlight(name);
  const texts = [station.name, station.nameEn, station.addressEn, station.address];
  const unshown = nameRanges.length > 0 ? [] : texts.filter((text) => text !== name);
  const below = firstMatch([area, ...unshown], highlight) ?? { text: area, ranges: [] };
  return (
    <>
      <Highlighted
        testID="station-name"
        bold={!isDimmed}
        color={isDimmed ? 'secondary' : 'text'}
        numberOfLines={scaledLines(NAME_LINES)}
        text={name}
        ranges={nameRanges}
      />
      {trip}
      <Highlighted
        size="caption"
        color="secondary"
        numberOfLines={scaledLines(1)}
        fromMatch={below.text !== area}
        {...below}
      >
        {remarks}
      </Highlighted>
    </>
  );
}
