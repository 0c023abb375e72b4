import type { FC } from 'hono/jsx';
import { HtmlDocument } from './HtmlDocument';

export const SignInPage: FC<{ error?: string }> = ({ error }) => (
  <HtmlDocument title="Вход для аптек">
    <main class="centred-page">
      <form class="card stack" method="post" action="/counter/session">
        <img src="/counter/assets/icon.svg" alt="" width="56" height="56" />
        <h1>Медуница для аптек</h1>
        <p class="secondary">Заказы покупателей и загрузка остатков.</p>
        <label class="field">
          Ключ аптеки
          <input name="key" type="password" autocomplete="current-password" required autofocus />
        </label>
        {error && (
          <p class="notice danger" role="alert">
            {error}
          </p>
        )}
        <button class="button primary">Войти</button>
        <p class="secondary">Ключ выдаёт администратор Медуницы при подключении аптеки.</p>
      </form>
    </main>
  </HtmlDocument>
);
