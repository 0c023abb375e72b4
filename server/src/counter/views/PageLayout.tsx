import type { FC, PropsWithChildren } from 'hono/jsx';
import { buildPagePath } from '../pagePaths';
import type { PageScope } from '../pageScope';
import { HtmlDocument } from './HtmlDocument';
import { ScopeBar } from './ScopeBar';

const PAGES = {
  orders: { path: '/counter', title: 'Заказы' },
  stock: { path: '/counter/stock', title: 'Остатки' },
  pharmacies: { path: '/counter/pharmacies', title: 'Аптеки' },
};

interface PageLayoutProps {
  pageId: keyof typeof PAGES;
  scope: PageScope;
}

export const PageLayout: FC<PropsWithChildren<PageLayoutProps>> = ({ pageId, scope, children }) => {
  const currentPage = PAGES[pageId];
  const pages = scope.keyPharmacyCount > 1 ? Object.values(PAGES) : [PAGES.orders, PAGES.stock];
  return (
    <HtmlDocument title={currentPage.title}>
      <header class="site-header">
        <div class="container">
          <span class="brand">
            <img src="/counter/assets/icon.svg" alt="" width="36" height="36" />
            Медуница
          </span>
          <nav>
            {pages.map((page) => (
              <a
                href={buildPagePath(page.path, scope.selectedId)}
                aria-current={page === currentPage ? 'page' : undefined}
              >
                {page.title}
                {page === PAGES.orders && <span id="new-order-count" class="count" hidden />}
              </a>
            ))}
          </nav>
          <form method="post" action="/counter/sign-out">
            <button>Выйти</button>
          </form>
        </div>
      </header>
      <main class="container stack">
        <h1 class="visually-hidden">{currentPage.title}</h1>
        <p id="connection-warning" class="notice warning" hidden>
          Нет связи с сервером: новые заказы пока не видны. Они появятся, когда связь вернётся.
        </p>
        <noscript class="notice warning">
          Включите JavaScript, чтобы новые заказы появлялись без обновления страницы.
        </noscript>
        <ScopeBar scope={scope} />
        {children}
      </main>
      <div id="toast-region" role="status" />
      <button id="enable-sound" class="button primary" hidden>
        Включить звук заказов
      </button>
      <script src="/counter/assets/counter.js" />
    </HtmlDocument>
  );
};
