import type { CounterOrder } from '@medunitsa/domain/contract/counter';
import type { OrderLine } from '@medunitsa/domain/contract/orders';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { FC } from 'hono/jsx';

interface OrderLineRowProps {
  line: OrderLine;
  shortage?: CounterOrder['shortages'][number];
}

export function formatLineDetails({ form, dosage, packLabel, manufacturer }: OrderLine): string {
  return [form, dosage, packLabel, manufacturer].filter((part) => part !== '').join(', ');
}

export const OrderLineRow: FC<OrderLineRowProps> = ({ line, shortage }) => (
  <li>
    <div class="split">
      <strong>{line.tradeName}</strong>
      <span class="amount">
        <strong>{line.qty} уп.</strong> × {formatRoubles(line.price)}
      </span>
    </div>
    <p class="secondary">{formatLineDetails(line)}</p>
    <p class="row">
      {line.prescriptionRequired && <span class="badge danger">По рецепту</span>}
      {!line.prescriptionRequired && !line.prescriptionKnown && (
        <span class="badge information">Может потребоваться рецепт</span>
      )}
      {line.isMissing && <span class="badge warning">Нет в наличии</span>}
      {shortage && (
        <span class="badge warning">
          Проверьте остаток: есть {shortage.onHand}, в брони {shortage.held}
        </span>
      )}
    </p>
  </li>
);
