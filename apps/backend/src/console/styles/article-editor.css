.article-editor {
  --aside-width: 390px;
}

.formatting-toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.preview-pane {
  position: sticky;
  top: 20px;
  gap: 8px;
}

.phone-preview {
  width: 100%;
  max-width: 390px;
  height: min(46rem, 100vh - 5rem);
  padding: 28px var(--spacing-screen);
  border: 7px solid light-dark(var(--color-text), var(--color-border));
  border-radius: 40px;
  background: var(--color-background);
  overflow-wrap: anywhere;
  overflow-y: auto;
  scrollbar-width: none;
}

.article-preview {
  font-family: Inter, 'IBM Plex Sans Arabic', sans-serif;
  font-size: var(--font-size-subheading);
  line-height: 1.65;
}

.article-preview:dir(rtl) {
  font-family: 'IBM Plex Sans Arabic', sans-serif;
  line-height: 1.9;
}

.article-preview > h2 {
  margin-block: 10px var(--spacing-card);
  font-size: var(--font-size-title);
  line-height: 1.4;
}

.article-body,
.article-body :is(ul, ol, blockquote) {
  display: grid;
  margin: 0;
  gap: 14px;
}

.article-body h2 {
  margin-top: var(--spacing-card);
  font-size: var(--font-size-heading);
  line-height: 1.5;
}

.article-body h3 {
  margin: 8px 0 0;
  color: var(--color-primary);
  font-size: inherit;
}

.article-body :is(h3, strong, em) {
  font-style: normal;
  font-weight: 600;
}

.article-body :is(ul, ol) {
  padding-inline-start: 24px;
  gap: 10px;
}

.article-body ::marker {
  color: var(--color-primary);
  font-weight: 600;
}

.article-body hr {
  width: 100%;
  border: 0;
  border-top: 1px solid var(--color-border);
}

.article-body blockquote {
  position: relative;
  padding: var(--spacing-card);
  padding-inline-start: 32px;
  border-radius: var(--radius-card);
  background: var(--color-primary-container);
}

.article-body blockquote::before {
  position: absolute;
  width: 4px;
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  content: '';
  inset-block: var(--spacing-card);
  inset-inline-start: var(--spacing-card);
}
