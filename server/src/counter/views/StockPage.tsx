import type { FC } from 'hono/jsx';
import { buildPagePath } from '../pagePaths';
import type { PageScope } from '../pageScope';
import { PageLayout } from './PageLayout';
import { UploadResult, type UploadOutcome } from './UploadResult';

const ENCODING_LABELS = {
  'utf-8': 'utf-8',
  'windows-1251': 'windows-1251 (Excel, 1С)',
  'utf-16le': 'utf-16le (текст Юникод)',
  'utf-16be': 'utf-16be',
  ibm866: 'ibm866 (DOS)',
};

interface StockPageProps {
  scope: PageScope;
  encoding: string;
  outcome?: UploadOutcome;
}

export const StockPage: FC<StockPageProps> = ({ scope, encoding, outcome }) => (
  <PageLayout pageId="stock" scope={scope}>
    <div class="stock-columns">
      <form
        id="upload-form"
        class="card stack"
        method="post"
        enctype="multipart/form-data"
        action={buildPagePath('/counter/stock', scope.selectedId)}
      >
        <h2>Загрузить остатки</h2>
        <p class="secondary">
          Нужны столбцы со штрихкодом, количеством и ценой. Файл заменяет прежние остатки: чего в
          нём нет, снимается с продажи. Брони сохраняются.
        </p>
        {!scope.pharmacy && (
          <p class="notice">Выберите одну аптеку или загрузите файл со столбцом «Код аптеки».</p>
        )}
        <label class="field">
          Файл CSV или XLSX
          <input type="file" name="file" required />
        </label>
        <label class="field">
          Кодировка CSV
          <select name="encoding">
            {Object.entries(ENCODING_LABELS).map(([value, label]) => (
              <option value={value} selected={value === encoding}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <button class="button primary">Загрузить</button>
      </form>
      <div id="upload-result" aria-live="polite">
        {outcome ? (
          <UploadResult outcome={outcome} />
        ) : (
          <p class="empty">После загрузки здесь появится отчёт.</p>
        )}
      </div>
    </div>
  </PageLayout>
);
