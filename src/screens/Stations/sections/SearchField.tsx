import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useText } from '../../../i18n/useText';
import { colors, radii, shadows, sizes, space, typing as typedText } from '../../../styles/theme';
import type { FinderEvent } from '../finderState';

const LONGEST_QUERY = 200;

interface Props {
  query: string;
  typing: boolean;
  overMap: boolean;
  send(event: FinderEvent): void;
  onSubmit(): void;
}

export function SearchField({ query, typing, overMap, send, onSubmit }: Props): ReactNode {
  const { t } = useText();
  return (
    <View style={[styles.field, overMap && styles.floating, typing && styles.focused]}>
      {typing ? (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={() => send({ type: 'closed' })} />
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
        maxLength={LONGEST_QUERY}
        maxFontSizeMultiplier={1.4}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={typedText}
        onFocus={() => send({ type: 'focused' })}
        onChangeText={(text) => send({ type: 'typed', query: text })}
        onSubmitEditing={onSubmit}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={t('stations.clearSearch')}
          onPress={() => send({ type: 'typed', query: '' })}
        />
      )}
    </View>
  );
}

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
