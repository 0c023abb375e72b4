import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LiveOrderCard } from '../../components/orders/LiveOrderCard';
import { SearchField } from '../../components/search/SearchField';
import { SuggestionList } from '../../components/search/SuggestionList';
import { isSearchable } from '../../components/search/useSuggestionsQuery';
import { useIsOffline } from '../../store/connectivityStore';
import { addRecentQuery, type RecentQuery } from '../../store/recentQueriesStore';
import { useSessionStore } from '../../store/sessionStore';
import { CityButton } from './CityButton';
import { SearchHistory } from './SearchHistory';

export function MedicineSearchScreen(): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const [query, setQuery] = useState('');
  // The order card gives way to suggestions only until one of them is picked.
  const [hasPicked, setHasPicked] = useState(false);
  const showsSuggestions = !isOffline && isSearchable(query);

  // The tab stays mounted, and one account's query must not be shown to the next.
  useEffect(
    () =>
      useSessionStore.subscribe(({ account }, previous) => {
        if (account?.id !== previous.account?.id) setQuery('');
      }),
    [],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    setHasPicked(false);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function openProduct(product: RecentQuery): void {
    Keyboard.dismiss();
    setHasPicked(true);
    addRecentQuery(product);
    navigation.navigate('MedicineResults', {
      medicineId: product.medicineId,
      preferredIds: product.preferredMedicineIds.join(',') || undefined,
    });
  }

  return (
    <Screen>
      <GradientHeader>
        <CityButton />
        <SearchField value={query} onChangeText={changeQuery} />
      </GradientHeader>
      <ScrollContent ref={scrollRef} overlay="tabBar">
        {(!showsSuggestions || hasPicked) && <LiveOrderCard />}
        <SuggestionList query={query} onPick={openProduct} />
        {!showsSuggestions && <SearchHistory onPick={openProduct} />}
      </ScrollContent>
    </Screen>
  );
}
