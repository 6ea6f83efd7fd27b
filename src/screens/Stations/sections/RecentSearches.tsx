import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useUiDispatch, useUiState } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { recentSearchesCleared } from '../../../store/slices/finderSlice';
import { space } from '../../../styles/theme';

export function RecentSearches({ onPick }: { onPick(query: string): void }): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const searches = useUiState((state) => state.finder.recentSearches);
  if (searches.length === 0) return null;
  return (
    <View style={styles.searches}>
      <Row>
        <Text bold fill size="small" color="label">
          {t('stations.recent')}
        </Text>
        <Button kind="link" label={t('stations.clearRecent')} onPress={() => dispatch(recentSearchesCleared())} />
      </Row>
      {searches.map((search) => (
        <Touch key={search} onPress={() => onPick(search)}>
          <Row>
            <Icon name="time-outline" size={20} color="secondary" />
            <Text fill numberOfLines={1}>
              {search}
            </Text>
          </Row>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ searches: { paddingHorizontal: space.page } });
