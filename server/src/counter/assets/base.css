:root {
  --brand: #3a2986;
  --brand-pressed: #2a1d64;
  --brand-selected: #f5f3fb;
  --brand-tint: #ece8f7;
  --brand-border: #dcd5f0;
  --header: linear-gradient(100deg, #431eaf, #5223c7, #6933dc);
  --header-hover: #ffffff26;
  --page: #f8f8fc;
  --card: #ffffff;
  --recess: #f2f2f7;
  --border: #e8e8ee;
  --text: #151515;
  --secondary: #666666;
  --success: #15803d;
  --success-tint: #dcfce7;
  --warning: #78350f;
  --warning-tint: #fef3c7;
  --danger: #7f1d1d;
  --danger-tint: #fee2e2;
  --danger-solid: #dc2626;
  --information: #1e40af;
  --information-tint: #dbeafe;
  --card-shadow: 0 2px 6px #0f172a0f;
  --overlay-shadow: 0 6px 16px #0f172a1f;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
}

h2 {
  font-size: 1.125rem;
}

h3 {
  font-size: 1.25rem;
  white-space: nowrap;
}

h1,
h2,
h3,
strong,
legend,
th,
.title {
  font-weight: 600;
}

a {
  color: var(--brand);
}

ul {
  padding: 0;
  list-style: none;
}

.secondary {
  color: var(--secondary);
  font-size: 0.875rem;
}

.total {
  color: var(--brand);
  font-size: 1.125rem;
  font-weight: 600;
  white-space: nowrap;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  box-shadow: var(--card-shadow);
}

.empty {
  padding: 16px;
  border: 1px dashed var(--brand-border);
  border-radius: 20px;
  color: var(--secondary);
  text-align: center;
}

.badge {
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--recess);
  font-size: 0.8125rem;
  font-weight: 500;
}

.count {
  display: inline-block;
  min-width: 24px;
  padding: 2px 7px;
  border-radius: 12px;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 0.8125rem;
  text-align: center;
  vertical-align: 2px;
}

.notice {
  padding: 8px 12px;
  border-radius: 12px;
}

.notice,
.accent {
  background: var(--brand-tint);
  color: var(--brand);
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.information {
  background: var(--information-tint);
  color: var(--information);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
