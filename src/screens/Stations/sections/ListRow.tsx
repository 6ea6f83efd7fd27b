import type { ReactNode } from 'react';
import { stockOf, type Station, type StockTable } from '../../../../domain/stations/station';
import { StationRow } from '../../../components/stations/StationRow';
import type { Surroundings } from '../../../types/surroundings';
import type { ListItem } from '../listItems';
import { SectionHeading } from './SectionHeading';

/** What is the same for every row. */
export interface RowProps {
  stock: StockTable;
  surroundings: Surroundings;
  onChoose(station: Station): void;
}

export function ListRow({ item, stock, surroundings, onChoose }: RowProps & { item: ListItem }): ReactNode {
  if (typeof item === 'string') return <SectionHeading section={item} place={surroundings.place} />;
  return (
    <StationRow
      station={item.station}
      stock={stockOf(stock, item.station)}
      surroundings={surroundings}
      isCloseMatch={item.isClose}
      onPress={onChoose}
    />
  );
}
