// Listeners are on the document, because the video editor replaces the page's content.

const BYTES_PER_MEGABYTE = 1024 * 1024;
const REPEATED_SUBMIT_INTERVAL_MS = 5000;

let editedForm = null;
let submission = null;

/** Keeps a reload from repeating a notice, and a bookmark from fixing the language or theme. */
function removeSingleUseParameters() {
  const url = new URL(location.href);
  for (const name of ['notice', 'locale', 'theme']) url.searchParams.delete(name);
  if (url.href !== location.href) history.replaceState(null, '', url);
}

export function showFileName(input) {
  const label = document.getElementById(`${input.name}-file-name`);
  label.textContent = input.files[0]?.name ?? label.dataset.placeholder;
}

function checkFileSize(input) {
  const isTooLarge = input.files[0]?.size > input.dataset.maxMegabytes * BYTES_PER_MEGABYTE;
  const error = document.getElementById(`${input.name}-error`);
  error.textContent = isTooLarge ? input.dataset.sizeError : '';
  error.hidden = !isTooLarge;
  input.setAttribute('aria-invalid', isTooLarge);
  if (isTooLarge) input.value = '';
  showFileName(input);
}

function isSubmitting() {
  return submission !== null && Date.now() - submission.startedAtMs < REPEATED_SUBMIT_INTERVAL_MS;
}

/** The server marks a page with data-unsaved when it shows values that it did not store. */
function wouldLoseInput() {
  if (isSubmitting()) return editedForm !== null && editedForm !== submission.form;
  return editedForm !== null || document.querySelector('[data-unsaved]') !== null;
}

function confirmUnload(event) {
  if (wouldLoseInput()) event.preventDefault();
}

export function navigateAfterSave(url) {
  removeEventListener('beforeunload', confirmUnload);
  location.assign(url);
}

export function focusInvalidField() {
  document.querySelector('[aria-invalid="true"]')?.focus();
}

document.addEventListener('click', ({ target }) => {
  const button = target.closest('[data-open-dialog]');
  if (button) document.getElementById(button.dataset.openDialog).showModal();
});

document.addEventListener('input', ({ target }) => {
  if (target.form?.method === 'post') editedForm = target.form;
  if (target.type === 'file') checkFileSize(target);
  if (target.matches('[role="search"] select')) target.form.requestSubmit();
});

// On the window, so that it runs after the video editor's listener.
addEventListener('submit', (event) => {
  const isPost = event.target.method === 'post' && event.submitter?.formMethod !== 'dialog';
  if (!isPost || event.defaultPrevented) return;
  // A double click would otherwise create an article or a food twice.
  if (isSubmitting() && submission.form === event.target) event.preventDefault();
  else submission = { form: event.target, startedAtMs: Date.now() };
});

addEventListener('beforeunload', confirmUnload);
removeSingleUseParameters();
focusInvalidField();
