button,
input,
select {
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

.button,
::file-selector-button {
  min-height: 44px;
  padding: 8px 14px;
  border: 0;
  border-radius: 16px;
  background: var(--brand-tint);
  color: var(--brand);
  font: inherit;
  font-weight: 600;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  list-style: none;
  text-decoration: none;
}

.button::-webkit-details-marker {
  display: none;
}

.button.plain {
  background: none;
}

.button:is(:hover, :active) {
  background: var(--brand-border);
}

.button.primary {
  background: var(--brand);
  color: var(--card);
}

.button.primary:is(:hover, :active) {
  background: var(--brand-pressed);
}

.button.destructive {
  background: var(--danger-solid);
  color: var(--card);
}

.button.destructive:is(:hover, :active) {
  background: var(--danger);
}

[aria-busy] .button {
  opacity: 0.6;
  cursor: progress;
}

.clicks-blocked [data-success-message] button {
  pointer-events: none;
}

.field {
  display: grid;
  gap: 4px;
  font-weight: 600;
}

.field > *,
input[type='search'] {
  width: 100%;
  min-width: 0;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--brand-border);
  border-radius: 12px;
  background: var(--card);
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
  font-weight: 400;
}

.field > [type='file'] {
  padding: 4px;
  font-size: 0.875rem;
}

::file-selector-button {
  margin-right: 12px;
  border-radius: 8px;
}

::placeholder {
  color: var(--secondary);
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-block: 4px;
}

.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--brand);
}
