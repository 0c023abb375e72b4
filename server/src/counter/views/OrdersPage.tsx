import type { FC } from 'hono/jsx';
import type { BoardSection } from '../loadBoard';
import type { PageScope } from '../pageScope';
import { OrderBoard } from './OrderBoard';
import { PageLayout } from './PageLayout';
import { SearchForm } from './SearchForm';

interface OrdersPageProps {
  scope: PageScope;
  sections: BoardSection[];
  searchText: string;
}

export const OrdersPage: FC<OrdersPageProps> = ({ scope, sections, searchText }) => (
  <PageLayout pageId="orders" scope={scope}>
    <SearchForm
      path="/counter"
      selectedId={scope.selectedId}
      name="number"
      label="Номер заказа"
      value={searchText}
      inputMode="numeric"
    />
    <OrderBoard
      sections={sections}
      selectedId={scope.selectedId}
      showsPharmacy={!scope.pharmacy}
      now={scope.now}
    />
  </PageLayout>
);
