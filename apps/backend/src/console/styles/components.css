.card {
  padding: 24px;
  border: 1px solid light-dark(transparent, var(--color-border));
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-medium);
}

.hero {
  padding: 24px;
  border-radius: var(--radius-hero);
  background: linear-gradient(
    150deg,
    light-dark(var(--color-brand-gradient-start), var(--color-surface-alt)),
    light-dark(var(--color-brand-gradient-end), var(--color-surface-alt))
  );
  box-shadow: inset 0 3px light-dark(transparent, var(--color-primary));
  color: var(--color-on-hero);
}

.hero .secondary,
.hero .details dt {
  color: var(--color-on-hero-secondary);
}

.hero-figure {
  font-size: var(--font-size-result);
  line-height: 1.1;
}

.button,
.chip {
  display: inline-flex;
  min-height: var(--spacing-control);
  align-items: center;
  justify-content: center;
  padding: 6px 24px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  color: var(--color-on-primary);
  cursor: pointer;
  font-weight: 600;
  gap: 8px;
  text-decoration: none;
}

.button:not(.icon-only) {
  min-width: 6rem;
}

.button:hover,
.chip:hover {
  filter: brightness(0.95);
}

.button:active,
.chip:active {
  scale: var(--press-scale);
}

.button:disabled {
  cursor: progress;
  opacity: 0.6;
}

.button.compact,
.chip {
  min-height: var(--spacing-touch);
  padding-inline: var(--spacing-card);
  font-size: var(--font-size-label);
}

.button.icon-only {
  width: var(--spacing-touch);
  min-height: var(--spacing-touch);
  flex: none;
  padding: 0;
}

.chip:not([aria-current]) {
  background: var(--color-surface);
  box-shadow: inset 0 0 0 1px var(--color-border);
  color: var(--color-text-secondary);
}

.tile {
  display: grid;
  width: var(--spacing-touch);
  height: var(--spacing-touch);
  flex: none;
  border-radius: var(--radius-tile);
  place-items: center;
}

.tile .icon {
  width: 22px;
  height: 22px;
}

.badge {
  display: inline-flex;
  align-items: center;
  padding: 3px 10px;
  border-radius: var(--radius-pill);
  font-size: var(--font-size-caption);
  font-weight: 600;
  white-space: nowrap;
}

.banner {
  display: flex;
  align-items: center;
  padding: var(--spacing-gap) var(--spacing-card);
  border-radius: var(--radius-input);
  font-size: var(--font-size-label);
  font-weight: 600;
  gap: var(--spacing-gap);
}

.details {
  display: grid;
  gap: 10px var(--spacing-card);
  grid-template-columns: auto minmax(0, 1fr);
}

.details dt {
  color: var(--color-text-secondary);
}

.details dd {
  font-weight: 600;
  overflow-wrap: anywhere;
  text-align: end;
}

.question {
  font-size: var(--font-size-heading);
  line-height: 1.75;
}

.empty-state {
  display: grid;
  padding-block: 64px;
  gap: var(--spacing-gap);
  justify-items: center;
  text-align: center;
}

.empty-state .tile {
  width: 88px;
  height: 88px;
  margin-block: 12px 20px;
  border-radius: var(--radius-pill);
  box-shadow: 0 0 0 14px color-mix(in srgb, currentColor 5%, transparent);
}

.empty-state .tile .icon {
  width: 40px;
  height: 40px;
}

.empty-state h2 {
  font-size: var(--font-size-heading);
}

.empty-state p {
  max-width: 28rem;
  color: var(--color-text-secondary);
}

dialog {
  width: min(28rem, 100vw - 2 * var(--spacing-screen));
  padding: 28px;
  border: 1px solid light-dark(transparent, var(--color-border));
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  box-shadow: var(--shadow-high);
  color: inherit;
  text-align: start;
}

dialog h2 {
  font-size: var(--font-size-heading);
  overflow-wrap: anywhere;
}

dialog .button {
  flex: 1;
}

dialog::backdrop {
  background: var(--color-scrim);
}

@media (prefers-reduced-motion: no-preference) {
  .button,
  .chip {
    transition: scale var(--press-duration);
  }
}

@media (max-width: 52rem) {
  .card:not(.empty-state, .list, .table-card) {
    padding: var(--spacing-card);
  }
}
