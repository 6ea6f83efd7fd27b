import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { bangkokMidnight, bangkokWeekday, DAY_MS } from '../../domain/time';
import { useText } from '../i18n/useText';
import { colors, radii } from '../styles/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { Touch } from './Touch';

/** Days are YYYY-MM-DD. */
interface Props {
  days: string[];
  value: string;
  onChange(day: string): void;
}

const Choice = createContext<Props>({ days: [], value: '', onChange: () => undefined });
const THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };
const WEEK = [0, 1, 2, 3, 4, 5, 6];

// The library's own header and days know neither Buddhist years nor Bangkok's today.
function MonthHeader({
  month,
  addMonth,
}: {
  month: { toString(pattern: string): string };
  addMonth(count: number): void;
}): ReactNode {
  const { t, format } = useText();
  const months = use(Choice).days.map((day) => day.slice(0, 7));
  const shown = month.toString('yyyy-MM');
  const arrow = (step: number, enabled: boolean): ReactNode => (
    <IconButton
      icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
      label={t(step < 0 ? 'booking.earlierMonth' : 'booking.laterMonth')}
      color={enabled ? 'action' : 'border'}
      disabled={!enabled}
      onPress={() => addMonth(step)}
    />
  );
  return (
    <>
      <Row>
        {arrow(
          -1,
          months.some((other) => other < shown),
        )}
        <Text bold centered fill>
          {format.month(bangkokMidnight(shown))}
        </Text>
        {arrow(
          1,
          months.some((other) => other > shown),
        )}
      </Row>
      <Row aria-hidden>
        {WEEK.map((day) => (
          <Text key={day} centered fill size="caption" color="secondary" maxFontSizeMultiplier={1.3}>
            {format.shortWeekday(day)}
          </Text>
        ))}
      </Row>
    </>
  );
}

function mondayOf(day: string): number {
  const midnight = bangkokMidnight(day);
  return midnight - bangkokWeekday(midnight) * DAY_MS;
}

function Day({ date }: { date?: DateData }): ReactNode {
  const { format } = useText();
  const { days, value, onChange } = use(Choice);
  // A week with nothing on offer takes no room.
  if (!date || !days.some((day) => mondayOf(day) === mondayOf(date.dateString))) return null;
  const [offered, chosen] = [days.includes(date.dateString), date.dateString === value];
  const ink = offered ? 'text' : 'inputBorder';
  return (
    <Touch
      role="radio"
      aria-label={format.date(bangkokMidnight(date.dateString))}
      aria-checked={chosen}
      disabled={!offered}
      onPress={() => onChange(date.dateString)}
      style={[styles.day, chosen && styles.chosen]}
    >
      <Text centered bold={offered} color={chosen ? 'onAction' : ink} maxFontSizeMultiplier={1.3}>
        {date.day}
      </Text>
    </Touch>
  );
}

export function DayPicker(props: Props): ReactNode {
  return (
    <Choice value={props}>
      <Calendar current={props.value} firstDay={1} theme={THEME} customHeader={MonthHeader} dayComponent={Day} />
    </Choice>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 0, alignSelf: 'stretch', borderRadius: radii.control },
  chosen: { backgroundColor: colors.action },
});
