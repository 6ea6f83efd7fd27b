import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useText } from '../../../i18n/useText';
import { colors, radii, shadows, sizes, space, typing } from '../../../styles/theme';
import { showsMap, type Mode, type Send } from '../finderState';

// Room for a pasted delivery note or map link.
const MAX_QUERY_LENGTH = 2000;

interface Props {
  query: string;
  mode: Mode;
  send: Send;
  onSubmit(): void;
  onBack(): void;
}

export const SearchField = memo(function SearchField({ query, mode, send, onSubmit, onBack }: Props): ReactNode {
  const { t } = useText();
  const isTyping = mode === 'search';
  const clear = useCallback(() => send({ type: 'typed', query: '' }), [send]);
  return (
    <View style={[styles.field, showsMap(mode) && styles.floating, isTyping && styles.focused]}>
      {isTyping ? (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
      ) : (
        <View style={styles.magnifier}>
          <Icon name="search-outline" size={20} color="secondary" />
        </View>
      )}
      <TextInput
        role="searchbox"
        aria-label={t('stations.search')}
        placeholder={t('stations.search')}
        placeholderTextColor={colors.secondaryOnInset}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={typing}
        onFocus={() => send({ type: 'searchOpened' })}
        onChangeText={(text) => send({ type: 'typed', query: text })}
        onSubmitEditing={onSubmit}
      />
      {query !== '' && (
        <IconButton icon="close-circle" color="secondary" label={t('stations.clearSearch')} onPress={clear} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: {
    height: sizes.field,
    flexDirection: 'row',
    marginHorizontal: space.page,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  floating: { backgroundColor: colors.card, ...shadows.floating },
  focused: { borderColor: colors.action },
  magnifier: { width: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
