import type { Order } from '@medunitsa/domain/contract/orders';
import { formatCityDateTime } from '@medunitsa/domain/time/formatCityTime';
import { eq } from 'drizzle-orm';
import type { QueryRunner } from '../db/database';
import { accounts } from '../db/schema/accounts';
import type { ServerDependencies } from '../dependencies';
import { describeError } from '../logging';
import type { SmsMessage } from '../sms/smsSender';

/** Each text fits one 70-character segment, and holds no medicine and no free text. */
function getSmsText({ status, number, pickupBy, pharmacy }: Order): string | null {
  if (status === 'rejected') return `Медуница: заказ ${number} отклонён. Подробности в приложении`;
  if (status !== 'ready' || pickupBy === null) return null;
  const deadline = formatCityDateTime(new Date(pickupBy), pharmacy.utcOffsetMinutes);
  return `Медуница: заказ ${number} готов к выдаче. Бронь до ${deadline}`;
}

/** The message for the order's state, to the account's verified number; null if none is due. */
export async function buildOrderSms(
  queryRunner: QueryRunner,
  order: Order,
): Promise<SmsMessage | null> {
  const text = getSmsText(order);
  if (text === null || order.userId === null) return null;
  const [{ phone }] = await queryRunner
    .select({ phone: accounts.phone })
    .from(accounts)
    .where(eq(accounts.id, order.userId));
  return { phone, text };
}

/** Returns at once: a slow or failing gateway must not delay or undo a change of state. */
export function sendSmsInBackground(
  { smsSender, logger }: Pick<ServerDependencies, 'smsSender' | 'logger'>,
  message: SmsMessage,
): void {
  smsSender.sendSms(message).catch((error: unknown) => {
    logger.warn({ error: describeError(error) }, 'Order SMS was not sent');
  });
}
