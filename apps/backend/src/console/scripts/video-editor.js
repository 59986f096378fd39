import { focusInvalidField, navigateAfterSave, showFileName } from './page.js';

function getForm() {
  return document.getElementById('video-form');
}

function showVideo(sourceUrl) {
  const player = document.querySelector('video');
  document.getElementById('player-placeholder')?.remove();
  player.hidden = false;
  player.preload = 'metadata';
  player.src = sourceUrl;
  player.onloadedmetadata = () => {
    if (!Number.isFinite(player.duration)) return;
    const durationSec = Math.max(1, Math.round(player.duration));
    const seconds = String(durationSec % 60).padStart(2, '0');
    getForm().elements.duration.value = `${Math.floor(durationSec / 60)}:${seconds}`;
  };
}

/** A page from the server cannot fill a file input, so the chosen files are carried over. */
function showValidationErrors(responseDocument) {
  const fileInputs = getForm().querySelectorAll('input[type="file"]');
  document.querySelector('main').replaceWith(responseDocument.querySelector('main'));
  for (const { name, files } of fileInputs) {
    const input = getForm().elements[name];
    input.files = files;
    showFileName(input);
  }
  const [videoFile] = getForm().elements.videoFile.files;
  if (videoFile) showVideo(URL.createObjectURL(videoFile));
  focusInvalidField();
}

function setUploadState(state) {
  getForm().querySelector('button').disabled = state === 'uploading';
  document.getElementById('upload-status').hidden = state !== 'uploading';
  document.getElementById('upload-error').hidden = state !== 'failed';
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function uploadForm(form) {
  const request = new XMLHttpRequest();
  request.open('POST', form.action);
  request.responseType = 'document';
  request.upload.onprogress = ({ loaded, total }) => {
    form.querySelector('progress').value = loaded / total;
  };
  request.onloadend = () => {
    if (request.status === 200) navigateAfterSave(request.responseURL);
    else if (request.status === 422) showValidationErrors(request.response);
    else setUploadState('failed');
  };
  setUploadState('uploading');
  request.send(new FormData(form));
}

document.addEventListener('change', ({ target }) => {
  const file = target.files?.[0];
  if (target.name === 'videoFile' && file) showVideo(URL.createObjectURL(file));
  if (target.name === 'thumbnailFile' && file) {
    document.querySelector('video').poster = URL.createObjectURL(file);
  }
  if (target.name === 'url' && /^https:.+\.(mp4|m4v|m3u8)\b/i.test(target.value)) {
    showVideo(target.value);
  }
});

document.addEventListener('submit', (event) => {
  if (event.target !== getForm()) return;
  event.preventDefault();
  uploadForm(event.target);
});
