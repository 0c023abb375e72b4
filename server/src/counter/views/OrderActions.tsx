import type { StatusRequest } from '@medunitsa/domain/contract/counter';
import { MAX_COMMENT_LENGTH } from '@medunitsa/domain/contract/limits';
import type { Order } from '@medunitsa/domain/contract/orders';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { formatLineDetails } from './OrderLineRow';

const SUCCESS_TEXTS: Record<StatusRequest['status'], string> = {
  confirmed: 'подтверждён',
  rejected: 'отклонён',
  ready: 'готов к выдаче',
  completed: 'выдан',
};

interface StatusFormProps {
  order: Order;
  status: StatusRequest['status'];
}

const StatusForm: FC<PropsWithChildren<StatusFormProps>> = ({ order, status, children }) => (
  <form
    class="stack"
    method="post"
    action={`/counter/orders/${order.id}/status`}
    data-success-message={`Заказ № ${order.number} ${SUCCESS_TEXTS[status]}`}
  >
    <input type="hidden" name="status" value={status} />
    {children}
  </form>
);

const RejectionForm: FC<{ order: Order }> = ({ order }) => (
  <details class="rejection">
    <summary class="button plain">
      <span class="when-closed">Отклонить…</span>
      <span class="when-open">Не отклонять</span>
    </summary>
    <StatusForm order={order} status="rejected">
      <fieldset>
        <legend>Чего нет в наличии</legend>
        {order.items.map((line) => (
          <label class="choice">
            <input type="checkbox" name="missingMedicineIds" value={line.medicineId} />
            <span>
              {line.tradeName} <span class="secondary">{formatLineDetails(line)}</span>
            </span>
          </label>
        ))}
        <p class="secondary">Отмеченное будет снято с продажи до следующей загрузки остатков.</p>
      </fieldset>
      <label class="field">
        Причина для покупателя
        <input name="reason" maxlength={MAX_COMMENT_LENGTH} autocomplete="off" required />
      </label>
      <button class="button destructive">Отклонить заказ</button>
    </StatusForm>
  </details>
);

export const OrderActions: FC<{ order: Order }> = ({ order }) => {
  switch (order.status) {
    case 'submitted':
      return (
        <div>
          <div class="row order-buttons">
            <StatusForm order={order} status="confirmed">
              <button class="button primary">Подтвердить</button>
            </StatusForm>
            <StatusForm order={order} status="ready">
              <button class="button">Готов к выдаче</button>
            </StatusForm>
          </div>
          <RejectionForm order={order} />
        </div>
      );
    case 'confirmed':
      return (
        <StatusForm order={order} status="ready">
          <button class="button primary">Готов к выдаче</button>
        </StatusForm>
      );
    case 'ready':
      return (
        <StatusForm order={order} status="completed">
          <button class="button primary">Выдать</button>
        </StatusForm>
      );
    default:
      return null;
  }
};
