import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import type { MedList } from '@medunitsa/domain/contract/sync';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Button } from '../../components/common/Button';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SearchField } from '../../components/search/SearchField';
import { SuggestionList } from '../../components/search/SuggestionList';
import { isSearchable } from '../../components/search/useSuggestionsQuery';
import { playTapFeedback } from '../../services/haptics';
import { addPackToList } from '../../store/collectionActions';
import { AddedLines } from './AddedLines';
import { PackPickerSheet } from './PackPickerSheet';

/** Stays open after each pack, so that a whole prescription is entered in one visit. */
export function MedicinePicker({ list }: { list: MedList }): ReactElement {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [suggestion, setSuggestion] = useState<Suggestion | null>(null);
  const isSearching = isSearchable(query);

  function pickSuggestion(pickedSuggestion: Suggestion): void {
    Keyboard.dismiss();
    setSuggestion(pickedSuggestion);
  }

  function addPack(pack: Pack): void {
    if (!addPackToList(list.id, pack)) return;
    playTapFeedback();
    AccessibilityInfo.announceForAccessibility(t('adding.added', { name: pack.tradeName }));
    setSuggestion(null);
    setQuery('');
  }

  return (
    <Screen>
      <ScreenHeader title={t('detail.add')} subtitle={list.name} />
      <ScrollContent>
        <SearchField autoFocus value={query} onChangeText={setQuery} />
        <SuggestionList query={query} onPick={pickSuggestion} />
        {!isSearching && <AddedLines list={list} />}
      </ScrollContent>
      {!isSearching && list.items.length > 0 && (
        <BottomBar>
          <Button label={t('done')} onPress={navigation.goBack} />
        </BottomBar>
      )}
      {suggestion && (
        <PackPickerSheet
          suggestion={suggestion}
          onPick={addPack}
          onClose={() => setSuggestion(null)}
        />
      )}
    </Screen>
  );
}
