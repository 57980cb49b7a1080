import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../styles/tokens';
import CentreActions from './CentreActions';
import CentreCard from './CentreCard';
import CentreListFooter from './CentreListFooter';
import CentreListHeader from './CentreListHeader';

/** The virtualised list of a `useCentreSearch` result. The selected centre shows its actions. */
export default function CentreList({ search, selectedCentreId }) {
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const now = useNow();
  const listRef = useRef(null);
  const selectedIndex = search.centres.findIndex((centre) => centre.id === selectedCentreId);

  useEffect(() => {
    if (selectedIndex > 0) listRef.current.scrollToIndex({ index: selectedIndex, animated: true });
    else listRef.current.scrollToTop({ animated: true });
  }, [selectedIndex]);

  function renderItem({ item: centre }) {
    return (
      <View style={styles.item}>
        <CentreCard
          centre={centre}
          now={now}
          onPress={() => navigation.navigate(ROUTES.CENTRE, { centreId: centre.id })}
        >
          {centre.id === selectedCentreId && <CentreActions centre={centre} />}
        </CentreCard>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={search.centres}
      keyExtractor={(centre) => centre.id}
      renderItem={renderItem}
      ListHeaderComponent={<CentreListHeader search={search} />}
      ListHeaderComponentStyle={search.centres.length > 0 && styles.item}
      ListFooterComponent={<CentreListFooter search={search} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
  item: { paddingBottom: SPACING.md },
});
