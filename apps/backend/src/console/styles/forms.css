.field {
  display: grid;
  min-width: 0;
  gap: 6px;
}

.field > label {
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
  font-weight: 600;
}

.control {
  width: 100%;
  min-width: 0;
  min-height: var(--spacing-control);
  padding: 10px var(--spacing-card);
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-input);
  background: var(--color-surface);
}

.control:focus-visible {
  outline-offset: -1px;
}

.control::placeholder {
  color: var(--color-text-secondary);
}

.control[aria-invalid='true'],
.control.file-picker:has([aria-invalid='true']) {
  border-color: var(--color-low);
  outline-color: var(--color-low);
}

.control.figure {
  padding-block: 6px;
  font-size: var(--font-size-figure);
}

textarea.control {
  line-height: 1.75;
  resize: vertical;
}

/* Unlike dir="auto", this keeps an empty control in the page's direction. */
.control:is(input, textarea):not([dir], .figure) {
  unicode-bidi: plaintext;
}

.file-picker {
  position: relative;
  display: flex;
  align-items: center;
  padding: var(--spacing-gap);
  border-style: dashed;
  background: var(--color-surface-alt);
  color: var(--color-text-secondary);
  gap: var(--spacing-gap);
  overflow-wrap: anywhere;
}

.file-picker .button {
  flex: none;
}

/* The input's own text follows the browser's language, so it lies transparent over ours. */
.file-picker input {
  position: absolute;
  height: 100%;
  cursor: pointer;
  inset: 0;
  opacity: 0;
}

.file-picker:has(:focus-visible) {
  outline: 2px solid var(--color-primary);
}

.select,
.search {
  position: relative;
  display: flex;
  align-items: center;
}

.select .control {
  padding-inline-end: 44px;
  appearance: none;
}

.select .icon,
.search .icon {
  position: absolute;
  color: var(--color-text-secondary);
  pointer-events: none;
}

.select .icon {
  inset-inline-end: 14px;
}

.search {
  min-width: 0;
  flex: 1 1 10rem;
}

.search .control {
  padding-inline-start: 46px;
}

.search .icon {
  inset-inline-start: var(--spacing-card);
}

.field-error {
  color: var(--color-low);
  font-size: var(--font-size-label);
  font-weight: 600;
}

.field-error:not([hidden]) + .secondary {
  display: none;
}

.warning-panel {
  display: grid;
  padding: var(--spacing-gap) var(--spacing-card);
  border-radius: var(--radius-input);
  gap: 6px;
}

.confirmation {
  display: flex;
  min-height: var(--spacing-touch);
  align-items: center;
  cursor: pointer;
  font-weight: 600;
  gap: var(--spacing-gap);
}

.confirmation input {
  width: 24px;
  height: 24px;
  flex: none;
  margin: 0;
  accent-color: var(--color-primary);
}

.disclosure {
  border-radius: var(--radius-input);
  background: var(--color-surface-alt);
  box-shadow: inset 0 0 0 1px var(--color-border);
}

.disclosure summary {
  display: flex;
  min-height: var(--spacing-control);
  align-items: center;
  padding-inline: var(--spacing-card);
  border-radius: inherit;
  color: var(--color-primary);
  cursor: pointer;
  font-weight: 600;
  gap: 10px;
}

.disclosure summary .icon:last-child {
  margin-inline-start: auto;
}

.disclosure[open] summary .icon:last-child {
  rotate: 180deg;
}

.disclosure > div {
  padding: 0 var(--spacing-card) var(--spacing-card);
}

progress {
  width: 100%;
  accent-color: var(--color-primary);
}

@media (max-width: 36rem) {
  .search {
    flex-basis: 60%;
  }

  .search-form .select {
    flex: 1 1 40%;
    order: 1;
  }
}
