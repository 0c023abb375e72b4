import type { FC } from 'hono/jsx';
import { HtmlDocument } from './HtmlDocument';

export const ErrorPage: FC<{ detail: string }> = ({ detail }) => (
  <HtmlDocument title="Ошибка">
    <main class="centred-page">
      <div class="card stack">
        <h1>Не получилось</h1>
        <p class="notice danger" role="alert">
          {detail}
        </p>
        <a class="button primary" href="/counter">
          К заказам
        </a>
      </div>
    </main>
  </HtmlDocument>
);
