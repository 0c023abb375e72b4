.pharmacy-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 16px;
  text-decoration: none;
  color: inherit;
}

.pharmacy-row > :first-child {
  flex-grow: 1;
}

.pharmacy-list {
  padding: 0;
  overflow: hidden;
}

.pharmacy-list li + li {
  border-top: 1px solid var(--border);
}

.pharmacy-list .title {
  color: var(--brand);
}

.pharmacy-list a:is(:hover, :active, :focus-visible) {
  outline-offset: -2px;
  background: var(--brand-selected);
}

.search-form input {
  flex: 1 1 96px;
  max-width: 312px;
}

#board {
  display: grid;
  align-items: start;
  gap: 24px 16px;
  margin-top: 8px;
}

.order-list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px 16px;
}

.order-list:empty {
  display: none;
}

[data-status='submitted'] {
  border-color: var(--brand);
}

.order-lines {
  padding-block: 12px;
  border-block: 1px solid var(--border);
}

.order-lines .row,
.rejection,
.rejection form {
  margin-top: 4px;
}

.amount {
  margin-left: auto;
  white-space: nowrap;
}

.phone {
  padding-block: 11px;
  color: var(--brand);
  font-weight: 600;
  white-space: nowrap;
}

.comment {
  white-space: pre-line;
}

.order-buttons form {
  flex: 1 1 auto;
}

.rejection[open] .when-closed,
.rejection:not([open]) .when-open {
  display: none;
}

.rejection .when-closed {
  color: var(--danger);
}

.stock-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px 16px;
}

.report-totals {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 8px;
}

.report-totals div {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--brand-selected);
}

table {
  border-collapse: collapse;
}

th,
td {
  padding: 8px 12px 8px 0;
  border-bottom: 1px solid var(--border);
  text-align: left;
  vertical-align: top;
}

:is(th, td):first-child {
  width: 80px;
  white-space: nowrap;
}

pre {
  margin-top: 12px;
  font: inherit;
  white-space: pre-wrap;
}

@media (min-width: 1000px) {
  #board,
  .stock-columns,
  .report-totals,
  :is(#section-finished, #section-found) .order-list {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }

  #section-finished,
  #section-found {
    grid-column: 1 / -1;
  }

  #upload-result {
    grid-column: span 2;
  }
}
