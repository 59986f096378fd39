const PREVIEW_DELAY_MS = 150;
const LINE_PREFIXES = { heading: '## ', bulletList: '- ', numberedList: '1. ', quote: '> ' };
const INLINE_MARKERS = { bold: ['**', '**'], link: ['[', '](https://)'] };

const form = document.getElementById('article-form');
const { title, bodyMarkdown, language, publishAt } = form.elements;
const previewTitle = document.getElementById('preview-title');
const previewBody = document.getElementById('preview-body');
const previewError = document.getElementById('preview-error');

let previewTimer;

async function fetchPreviewHtml(markdown) {
  const body = new URLSearchParams({ bodyMarkdown: markdown });
  const response = await fetch('/articles/preview', { method: 'POST', body });
  if (!response.ok) throw new Error(`POST /articles/preview returned ${response.status}`);
  return (await response.json()).html;
}

async function updatePreview() {
  const markdown = bodyMarkdown.value;
  try {
    const html = await fetchPreviewHtml(markdown);
    // The server sanitized this HTML. A response for older text is dropped.
    if (markdown === bodyMarkdown.value) previewBody.innerHTML = html;
    previewError.hidden = true;
  } catch {
    previewError.hidden = false;
  }
}

function applyLanguage() {
  for (const element of [title, bodyMarkdown, document.getElementById('preview')]) {
    element.lang = language.value;
    element.dir = language.value === 'ar' ? 'rtl' : 'ltr';
  }
}

/** The input orders day and month by the browser's locale, so the date is repeated in words. */
function showPublishTime() {
  const label = document.getElementById('publish-time-text');
  label.hidden = publishAt.value === '';
  // valueAsNumber treats the typed time as UTC, so formatting it in UTC leaves it unchanged.
  label.textContent = new Date(publishAt.valueAsNumber).toLocaleString(label.dataset.locale, {
    dateStyle: 'full',
    timeStyle: 'short',
    hourCycle: 'h12',
    timeZone: 'UTC',
  });
}

/** Unlike setRangeText, insertText keeps the undo history and fires an input event. */
function replaceRange(start, end, text) {
  bodyMarkdown.focus();
  bodyMarkdown.setSelectionRange(start, end);
  document.execCommand('insertText', false, text);
}

function prefixSelectedLines(prefix) {
  const { value, selectionStart, selectionEnd } = bodyMarkdown;
  const lineStart = value.slice(0, selectionStart).lastIndexOf('\n') + 1;
  const lines = value.slice(lineStart, selectionEnd).trimEnd();
  replaceRange(lineStart, lineStart + lines.length, lines.replace(/^/gm, prefix));
}

function wrapSelection([opening, closing]) {
  const { value, selectionStart, selectionEnd } = bodyMarkdown;
  // A double click also selects the space after a word, and Markdown ignores a marker after a space.
  const text = value.slice(selectionStart, selectionEnd).trimEnd();
  replaceRange(selectionStart, selectionStart + text.length, opening + text + closing);
  const textStart = selectionStart + opening.length;
  bodyMarkdown.setSelectionRange(textStart, textStart + text.length);
}

for (const button of form.querySelectorAll('[data-format]')) {
  const { format } = button.dataset;
  button.addEventListener('click', () => {
    if (format in LINE_PREFIXES) prefixSelectedLines(LINE_PREFIXES[format]);
    else wrapSelection(INLINE_MARKERS[format]);
  });
}

title.addEventListener('input', () => {
  previewTitle.textContent = title.value || previewTitle.dataset.placeholder;
});

bodyMarkdown.addEventListener('input', () => {
  clearTimeout(previewTimer);
  previewTimer = setTimeout(updatePreview, PREVIEW_DELAY_MS);
});

if (publishAt) {
  showPublishTime();
  publishAt.addEventListener('input', showPublishTime);
  // Enter would otherwise press "Save draft" and discard the chosen time.
  publishAt.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    form.requestSubmit(form.querySelector('button[value="schedule"]'));
  });
}

previewBody.addEventListener('click', ({ target }) => {
  target.closest('a')?.setAttribute('target', '_blank');
});

language.addEventListener('change', applyLanguage);
applyLanguage();
