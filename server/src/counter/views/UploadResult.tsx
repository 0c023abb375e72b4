import type { Problem } from '@medunitsa/domain/contract/problem';
import type { SkippedRow, StockReport } from '@medunitsa/domain/contract/stock';
import type { FC } from 'hono/jsx';

export type UploadOutcome = { report: StockReport } | { problem: Problem };

/** Further rows are plain text, which a browser lays out far faster than a table. */
const MAX_TABLE_ROW_COUNT = 200;

const Total: FC<{ label: string; count: number }> = ({ label, count }) => (
  <div>
    <dt class="secondary">{label}</dt>
    <dd class="total">{count.toLocaleString('ru')}</dd>
  </div>
);

const SkippedRows: FC<{ rows: SkippedRow[] }> = ({ rows }) => (
  <>
    <table>
      <thead>
        <tr>
          <th>Строка</th>
          <th>Почему пропущена</th>
        </tr>
      </thead>
      <tbody>
        {rows.slice(0, MAX_TABLE_ROW_COUNT).map(({ lineNumber, reason }) => (
          <tr>
            <td>{lineNumber}</td>
            <td>{reason}</td>
          </tr>
        ))}
      </tbody>
    </table>
    {rows.length > MAX_TABLE_ROW_COUNT && (
      <details>
        <summary class="button">Остальные пропущенные строки</summary>
        <pre>
          {rows
            .slice(MAX_TABLE_ROW_COUNT)
            .map(({ lineNumber, reason }) => `${lineNumber}\t${reason}`)
            .join('\n')}
        </pre>
      </details>
    )}
  </>
);

const Report: FC<{ report: StockReport }> = ({ report }) => (
  <div class="card stack">
    <h2>Остатки обновлены</h2>
    <dl class="report-totals">
      <Total label="В продаже" count={report.offerCount} />
      <Total label="Строк в файле" count={report.rowCount} />
      <Total label="Пропущено" count={report.skippedRowCount} />
      <Total label="Добавлено" count={report.addedOfferCount} />
      <Total label="Изменено" count={report.changedOfferCount} />
      <Total label="Снято с продажи" count={report.removedOfferCount} />
      {report.pharmacyCount > 1 && <Total label="Аптек" count={report.pharmacyCount} />}
    </dl>
    {report.skippedRows.length > 0 && <SkippedRows rows={report.skippedRows} />}
  </div>
);

const Refusal: FC<{ problem: Problem }> = ({ problem }) => (
  <div class="card stack">
    <h2>Файл не принят</h2>
    <p class="notice danger" role="alert">
      {problem.detail}
    </p>
    {problem.code === 'confirmation-required' && (
      <button class="button destructive" form="upload-form" name="confirm" value="true">
        Всё верно, заменить остатки
      </button>
    )}
  </div>
);

export const UploadResult: FC<{ outcome: UploadOutcome }> = ({ outcome }) =>
  'report' in outcome ? <Report report={outcome.report} /> : <Refusal problem={outcome.problem} />;
