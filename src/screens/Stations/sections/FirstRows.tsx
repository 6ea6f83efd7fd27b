import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { keyOf, type ListItem } from '../listItems';
import { assignSlots, type Slots } from '../slots';
import { ListRow, type RowProps } from './ListRow';

interface SlotProps {
  item: ListItem;
  isShown: boolean;
  rowProps: RowProps;
}

const Slot = memo(
  function Slot({ item, isShown, rowProps }: SlotProps): ReactNode {
    return (
      <View aria-hidden={!isShown} collapsable={false} style={!isShown && styles.folded}>
        <ListRow item={item} {...rowProps} />
      </View>
    );
  },
  (a, b) => a.isShown === b.isShown && a.rowProps === b.rowProps && shallowEqual(a.item, b.item),
);

interface Props {
  shown: ListItem[];
  /** Holds those that are shown, in their order. The others wait folded, so that showing one draws nothing. */
  prepared: ListItem[];
  rowProps: RowProps;
}

/** The rows that are in view before any scrolling. */
export function FirstRows({ shown, prepared, rowProps }: Props): ReactNode {
  const shownKeys = new Set(shown.map(keyOf));
  const itemsByKey = new Map(prepared.map((item) => [keyOf(item), item]));
  const [earlierSlots, setSlots] = useState<Slots>(new Map());
  const slots = assignSlots(earlierSlots, [...itemsByKey.keys()]);
  if (slots !== earlierSlots) setSlots(slots);
  return Array.from(itemsByKey, ([key, item]) => (
    <Slot key={slots.get(key)} item={item} isShown={shownKeys.has(key)} rowProps={rowProps} />
  ));
}

const styles = StyleSheet.create({ folded: { height: 0, overflow: 'hidden', visibility: 'hidden' } });
