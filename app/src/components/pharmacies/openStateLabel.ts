import { WEEKDAYS, type Pharmacy } from '@medunitsa/domain/contract/pharmacies';
import { getOpenState, type OpenState } from '@medunitsa/domain/hours/openState';
import { getCityDayDifference, getCityWeekday } from '@medunitsa/domain/time/cityTime';
import { formatCityDate, formatCityTime } from '@medunitsa/domain/time/formatCityTime';
import { i18n } from '../../i18n/i18n';

const t = i18n.getFixedT(null, 'pharmacy');

/** «в 08:00», «завтра в 08:00», «в понедельник в 08:00». */
export function formatNextOpening(opensAt: Date, now: Date, utcOffsetMinutes: number): string {
  const time = formatCityTime(opensAt, utcOffsetMinutes);
  const dayDifference = getCityDayDifference(opensAt, now, utcOffsetMinutes);
  if (dayDifference === 0) return t('opening.today', { time });
  if (dayDifference === 1) return t('opening.tomorrow', { time });
  if (dayDifference < WEEKDAYS.length)
    return t(`opening.${getCityWeekday(opensAt, utcOffsetMinutes)}`, { time });
  return t('opening.nextWeek', { date: formatCityDate(opensAt, utcOffsetMinutes), time });
}

/** «Открыто до 22:00», «Перерыв до 15:00». Pass `state` when it is already computed. */
export function formatOpenState(
  pharmacy: Pharmacy,
  now: Date,
  state: OpenState = getOpenState(pharmacy, now),
): string {
  const { utcOffsetMinutes } = pharmacy;
  switch (state.kind) {
    case 'always-open':
      return t('state.alwaysOpen');
    case 'open':
      return t(state.closesForBreak ? 'state.openUntilBreak' : 'state.openUntil', {
        time: formatCityTime(state.closesAt, utcOffsetMinutes),
      });
    case 'closing-soon':
      return t(state.closesForBreak ? 'state.breakSoon' : 'state.closesSoon', {
        minutes: state.minutesLeft,
      });
    case 'on-break':
      return t('state.onBreak', { time: formatCityTime(state.opensAt, utcOffsetMinutes) });
    case 'closed':
      if (state.opensAt === null) return t('state.closed');
      return t('state.opens', { time: formatNextOpening(state.opensAt, now, utcOffsetMinutes) });
  }
}
