.container {
  max-width: 1248px;
  margin-inline: auto;
  padding: 16px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row:empty {
  display: none;
}

.split {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
}

.site-header {
  border-radius: 0 0 28px 28px;
  background: var(--header);
  color: var(--card);
}

.site-header .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 32px;
  padding-block: 12px;
}

.site-header nav {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 4px;
}

.site-header :is(a, button) {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  outline-color: var(--card);
  background: none;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

.site-header :is(a, button):is(:hover, :active) {
  background: var(--header-hover);
}

.site-header nav a[aria-current] {
  background: var(--card);
  color: var(--brand);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.375rem;
  font-weight: 600;
}

#new-order-count {
  background: var(--danger-solid);
  color: var(--card);
}

main.container {
  /* Clears the floating sound button. */
  padding-bottom: 80px;
}

#enable-sound {
  position: fixed;
  right: 16px;
  bottom: 16px;
  box-shadow: var(--overlay-shadow);
}

#toast-region {
  position: fixed;
  inset: 12px 16px auto;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

#toast-region .notice {
  padding: 12px 20px;
  box-shadow: var(--overlay-shadow);
  font-weight: 600;
}

#connection-warning {
  position: sticky;
  top: 8px;
}

.centred-page {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background: var(--header);
}

.centred-page .card {
  width: 100%;
  max-width: 400px;
  padding: 24px;
  border-radius: 24px;
}

@media (max-width: 720px) {
  .site-header nav {
    flex-basis: 100%;
    order: 1;
  }
}
