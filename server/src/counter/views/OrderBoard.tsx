import type { FC } from 'hono/jsx';
import type { BoardSection, SectionId } from '../loadBoard';
import { buildPagePath } from '../pagePaths';
import { CounterOrderCard } from './CounterOrderCard';

const SECTION_TEXTS: Record<SectionId, { title: string; emptyText: string }> = {
  submitted: { title: 'Новые', emptyText: 'Новый заказ появится здесь сам, со звуком.' },
  confirmed: { title: 'Собираются', emptyText: 'Здесь будут подтверждённые заказы.' },
  ready: { title: 'Ждут покупателя', emptyText: 'Здесь будут заказы, готовые к выдаче.' },
  finished: {
    title: 'Завершены за сутки',
    emptyText: 'Более ранние заказы можно найти по номеру.',
  },
  found: {
    title: 'Поиск по номеру',
    emptyText: 'Такого заказа нет. Проверьте шесть цифр номера и адрес аптеки в заказе.',
  },
};

interface OrderBoardProps {
  sections: BoardSection[];
  selectedId?: string;
  showsPharmacy: boolean;
  now: Date;
}

export const OrderBoard: FC<OrderBoardProps> = ({ sections, selectedId, showsPharmacy, now }) => (
  <div id="board">
    {sections.map(({ id, orders, totalCount }) => (
      <section id={`section-${id}`} class="stack" aria-label={SECTION_TEXTS[id].title}>
        <header class="stack section-header">
          <h2>
            {SECTION_TEXTS[id].title} {totalCount > 0 && <span class="count">{totalCount}</span>}
          </h2>
          {totalCount === 0 && <p class="empty">{SECTION_TEXTS[id].emptyText}</p>}
          {totalCount > orders.length && (
            <p class="notice">
              Показаны {orders.length} из {totalCount}.{' '}
              <a href={buildPagePath('/counter', selectedId, { all: 'true' })}>Показать все</a>
            </p>
          )}
        </header>
        <div class="order-list">
          {orders.map((order) => (
            <CounterOrderCard order={order} showsPharmacy={showsPharmacy} now={now} />
          ))}
        </div>
      </section>
    ))}
  </div>
);
