import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { useIsOffline } from '../../store/connectivityStore';
import { useRecentQueries, type RecentQuery } from '../../store/recentQueriesStore';
import { clearSearchHistory } from '../../store/searchHistory';
import { RecentQueryChips } from './RecentQueryChips';
import { SavedPackList } from './SavedPackList';
import { SearchGuide } from './SearchGuide';

/** What Search shows when there are no suggestions: earlier searches, or a guide before the first. */
export function SearchHistory({ onPick }: { onPick: (query: RecentQuery) => void }): ReactElement {
  const { t } = useTranslation('search');
  const recentQueries = useRecentQueries();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearHistory(): void {
    clearSearchHistory();
    setIsConfirming(false);
  }

  if (recentQueries.length === 0 && !isOffline) return <SearchGuide />;
  return (
    <Column gap="xxl">
      {recentQueries.length > 0 && (
        <RecentQueryChips
          queries={recentQueries}
          onPick={onPick}
          onClear={() => setIsConfirming(true)}
        />
      )}
      {isOffline && <SavedPackList />}
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('recent.confirmTitle')}
          description={t('recent.confirmDescription')}
          confirmLabel={t('recent.clear')}
          onConfirm={clearHistory}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
