import type { ReactNode } from 'react';
import type { Station } from '../../../../domain/stations/station';
import type { SheetFrame } from '../../../components/Sheet';
import { useLiveStation } from '../../../hooks/useStations';
import type { Surroundings } from '../../../types/surroundings';
import { selectedIdOf, type Panel, type Send } from '../finderState';
import type { Layout } from '../layout';
import { SameSpotSheet } from './SameSpotSheet';
import { StationSheet } from './StationSheet';
import { UnlistedSheet } from './UnlistedSheet';

interface Props {
  panel: Panel;
  selected: Station | null;
  layout: Layout;
  surroundings: Surroundings;
  send: Send;
  onChoose(station: Station): void;
}

export function FinderSheet({ panel, selected, layout, send, ...shared }: Props): ReactNode {
  const { isGone } = useLiveStation(selectedIdOf(panel));
  if (!('isExpanded' in panel)) return null;
  const frame: SheetFrame = {
    height: panel.isExpanded ? layout.fullSheetHeight : layout.lowSheetHeight,
    tallest: layout.fullSheetHeight,
    expanded: panel.isExpanded,
    onExpand: (isExpanded) => send({ type: 'expanded', isExpanded }),
    onClose: () => send({ type: 'closed' }),
  };
  if (panel.kind === 'sameSpot') return <SameSpotSheet ids={panel.ids} frame={frame} {...shared} />;
  if (selected) return <StationSheet station={selected} frame={frame} {...shared} />;
  return <UnlistedSheet isGone={isGone} frame={frame} {...shared} />;
}
