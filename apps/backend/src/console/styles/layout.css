.shell {
  display: grid;
  min-height: 100vh;
  grid-template-columns: 16rem minmax(0, 1fr);
}

.skip-link {
  position: fixed;
  z-index: 2;
  inset-block-start: 12px;
  inset-inline-start: 12px;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  height: 100vh;
  flex-direction: column;
  padding: 28px var(--spacing-card) var(--spacing-screen);
  border-end-end-radius: var(--radius-sheet);
  border-start-end-radius: var(--radius-sheet);
  background: linear-gradient(170deg, var(--color-brand), var(--color-brand-gradient-end));
  color: var(--color-on-brand);
  gap: 28px;
  overflow-y: auto;
}

.sidebar :focus-visible {
  outline-color: var(--color-on-brand);
}

.brand {
  display: flex;
  align-items: center;
  padding-inline: 8px;
  color: inherit;
  gap: var(--spacing-gap);
  line-height: 1.35;
  text-decoration: none;
}

.brand strong {
  display: block;
  font-size: var(--font-size-heading);
}

.brand small {
  color: var(--color-on-brand-secondary);
  font-size: var(--font-size-label);
}

.navigation {
  display: grid;
  gap: 4px;
}

.navigation a,
.preferences a {
  position: relative;
  display: flex;
  min-height: var(--spacing-touch);
  align-items: center;
  padding: 10px 14px;
  border-radius: var(--radius-input);
  color: var(--color-on-brand-secondary);
  font-weight: 600;
  gap: var(--spacing-gap);
  text-decoration: none;
}

.navigation a:hover,
.navigation a[aria-current],
.preferences a {
  background: var(--color-on-brand-overlay);
  color: var(--color-on-brand);
}

.preferences {
  display: flex;
  margin-top: auto;
  gap: 8px;
}

.preferences a {
  justify-content: center;
  padding: 0 12px;
  border-radius: var(--radius-pill);
  font-size: var(--font-size-label);
  gap: 8px;
}

.preferences a:first-child {
  flex: 1;
}

/* Of the two theme links, hide the one for the theme in use. */
[data-theme='light'] a[data-set-theme='light'],
[data-theme='dark'] a[data-set-theme='dark'] {
  display: none;
}

@media (prefers-color-scheme: light) {
  [data-theme='system'] a[data-set-theme='light'] {
    display: none;
  }
}

@media (prefers-color-scheme: dark) {
  [data-theme='system'] a[data-set-theme='dark'] {
    display: none;
  }
}

main {
  display: flex;
  width: 100%;
  max-width: 74rem;
  flex-direction: column;
  padding: 32px 40px 56px;
  margin-inline: auto;
  gap: var(--spacing-card);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin-bottom: 4px;
  gap: var(--spacing-gap);
}

.page-heading {
  min-width: 0;
  flex: 1 1 13rem;
}

.page-heading p {
  color: var(--color-text-secondary);
}

.stack {
  display: flex;
  min-width: 0;
  flex-direction: column;
  gap: var(--spacing-card);
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.cluster.spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  align-items: start;
  gap: 20px;
  grid-template-columns: minmax(0, 1fr) var(--aside-width, 20rem);
}

.field-row {
  display: grid;
  align-items: start;
  gap: var(--spacing-card);
  grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
}

@media (max-width: 70rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 52rem) {
  .shell {
    display: block;
  }

  .sidebar {
    position: static;
    display: grid;
    height: auto;
    padding: 14px var(--spacing-screen) 12px;
    border-radius: 0 0 var(--radius-hero) var(--radius-hero);
    gap: var(--spacing-gap) 4px;
    grid-template-columns: 1fr auto;
  }

  .brand {
    padding: 0;
  }

  .preferences {
    margin: auto 0;
    grid-area: 1 / 2;
  }

  .preferences a:first-child .icon {
    display: none;
  }

  .navigation {
    grid-column: 1 / -1;
    grid-template-columns: repeat(auto-fit, minmax(5.5rem, 1fr));
  }

  .navigation a {
    flex-direction: column;
    padding: 6px 4px;
    font-size: var(--font-size-caption);
    gap: 0;
  }

  main {
    padding: 20px var(--spacing-screen) 40px;
  }
}
