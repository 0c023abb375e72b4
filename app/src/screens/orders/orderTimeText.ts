import type { Order } from '@medunitsa/domain/contract/orders';
import { formatCityDateTime } from '@medunitsa/domain/time/formatCityTime';

/** Formats `time` by the clock of the order's pharmacy. */
export function formatOrderTime(order: Order, time: string | Date): string {
  return formatCityDateTime(new Date(time), order.pharmacy.utcOffsetMinutes);
}
