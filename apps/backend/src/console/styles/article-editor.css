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

.article-body :is(p, ul, ol, blockquote) {
  margin: 0 0 14px;
}

.article-body :is(h2, h3, h4) {
  margin: 22px 0 8px;
  font-size: var(--font-size-subheading);
  line-height: 1.5;
}

.article-body h2 {
  font-size: var(--font-size-heading);
}

.article-body :is(ul, ol) {
  padding-inline-start: 24px;
}

.article-body blockquote {
  padding: var(--spacing-gap) var(--spacing-card) 1px;
  border-radius: var(--radius-input);
  background: var(--color-primary-container);
}
