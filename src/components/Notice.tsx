import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useText } from '../i18n/useText';
import { colors, COMPACT_TEXT, radii, shadows, space, tones, type Tone } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touch } from './Touch';

export interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  /** Makes the whole notice a button. */
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  /** Lies over the map: a raised card, whose text grows less with the phone's text size. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export type NoticeLook = Pick<NoticeProps, 'isFloating' | 'style'>;

const ICONS: Record<Tone, IconName> = {
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

function Message({ tone, title, message, icon = ICONS[tone], action, isFloating, style }: NoticeProps): ReactNode {
  const { ink, ground } = tones[tone];
  const frame = [styles.notice, { backgroundColor: colors[ground] }, isFloating && styles.floating, style];
  const scaling = isFloating && COMPACT_TEXT;
  const content = (
    <>
      <Icon name={icon} size={20} color={ink} />
      <View style={styles.words}>
        <Text size="small" color={ink} style={styles.sentence} {...scaling}>
          {title && <Text bold size="small" color={ink} {...scaling}>{`${title}\n`}</Text>}
          {message}
        </Text>
        {action && (
          <Text bold size="small" color="action" style={styles.sentence} {...scaling}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  );
  return action ? (
    <Touch aria-label={[title, message, action.label].filter(Boolean).join(' ')} onPress={action.onPress} style={frame}>
      {content}
    </Touch>
  ) : (
    <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={frame}>
      {content}
    </View>
  );
}

export function Notice({ onDismiss, ...notice }: NoticeProps): ReactNode {
  const { t } = useText();
  if (!onDismiss) return <Message {...notice} />;
  return (
    <View style={[styles.dismissible, { backgroundColor: colors[tones[notice.tone].ground] }, notice.style]}>
      <Message {...notice} style={styles.beside} />
      <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { backgroundColor: colors.card, ...shadows.floating },
  dismissible: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: radii.control },
  // The action moves to the next line whole.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tight },
  sentence: { flexShrink: 1 },
  beside: { flex: 1, paddingRight: 0 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.wideGap,
    paddingVertical: space.gap,
    borderRadius: radii.control,
  },
});
