import {
  findNextToCall,
  findOpenAlternative,
  listCoveredSelections,
} from '@medunitsa/domain/calls/callTargets';
import { buildCartLine } from '@medunitsa/domain/cart/cart';
import { isOpenAt } from '@medunitsa/domain/hours/openState';
import { buildTelUrl } from '@medunitsa/domain/phones/phoneFormats';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useRecentCalls } from '../../store/callHistoryStore';
import type { ActiveCall } from '../../store/callSheetStore';
import { AddAvailableButton } from '../cart/AddAvailableButton';
import { Notice } from '../feedback/Notice';
import { PharmacySummary } from '../pharmacies/PharmacySummary';
import { CallScript } from './CallScript';
import { listCallCandidates } from './callSubject';
import { CandidateCard } from './CandidateCard';
import { ClosedNotice } from './ClosedNotice';
import { PhoneNumberRow } from './PhoneNumberRow';
import { ReservePrompt } from './ReservePrompt';

export function CallSheetContent({ pharmacy, subject, status }: ActiveCall): ReactElement {
  const { t } = useTranslation('call');
  const now = useNow();
  const recentCalls = useRecentCalls();
  const candidates = useMemo(() => listCallCandidates(subject), [subject]);
  const candidate = candidates.find((entry) => entry.pharmacy.id === pharmacy.id);
  const lines =
    subject?.kind === 'items' ? subject.lines : candidate?.selections.map(buildCartLine);
  const isClosed = !isOpenAt(pharmacy, now);
  const isAttempted = status !== 'not-dialled';
  return (
    <>
      <PharmacySummary pharmacy={pharmacy} hidesOpenState={isClosed} />
      {isClosed && <ClosedNotice pharmacy={pharmacy} />}
      {status === 'failed' && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title={t('failure.title')}
          text={t('failure.text')}
        />
      )}
      {pharmacy.phones.map((phone, index) => (
        <PhoneNumberRow
          key={buildTelUrl(phone)}
          pharmacy={pharmacy}
          phone={phone}
          subject={subject}
          isMainAction={index === 0 && !isAttempted}
        />
      ))}
      {candidate && isClosed && !isAttempted && (
        <CandidateCard
          title={t('closed.nearestOpen')}
          emptyText={t('closed.noneOpen')}
          candidate={findOpenAlternative(candidates, candidate, now)}
          subject={subject}
        />
      )}
      <CallScript
        address={pharmacy.address}
        lines={lines ?? []}
        orderNumber={subject?.kind === 'order' ? subject.orderNumber : undefined}
      />
      {candidate && isAttempted && (
        <>
          {subject?.kind === 'list' ? (
            <AddAvailableButton
              isPrimary
              pharmacy={pharmacy}
              selections={listCoveredSelections(candidate)}
              itemCount={subject.items.length}
            />
          ) : (
            <ReservePrompt pharmacy={pharmacy} selection={candidate.selections[0]} />
          )}
          <CandidateCard
            title={t('next.title')}
            emptyText={t('next.none')}
            candidate={findNextToCall(candidates, pharmacy.id, recentCalls, now)}
            subject={subject}
          />
        </>
      )}
    </>
  );
}
