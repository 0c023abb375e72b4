import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { closeCallSheet, useCallSheetStore } from '../../store/callSheetStore';
import { Sheet } from '../modals/Sheet';
import { CallSheetContent } from './CallSheetContent';

/** Stays open behind the system dialer, over a screen that keeps its scroll position. */
export function CallSheetHost(): ReactElement | null {
  const { t } = useTranslation('call');
  const call = useCallSheetStore((state) => state.call);
  const navigation = useNavigation();
  // The modal would otherwise cover a screen that was opened from it.
  useEffect(() => navigation.addListener('state', closeCallSheet), [navigation]);
  // The crash boundary remounts the app, which must not reopen the sheet.
  useEffect(() => closeCallSheet, []);
  if (!call) return null;
  return (
    <Sheet title={t('title')} contentKey={call.pharmacy.id} onClose={closeCallSheet}>
      <CallSheetContent {...call} />
    </Sheet>
  );
}
