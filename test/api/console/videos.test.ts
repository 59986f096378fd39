import { readdirSync, readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { fetchFeedPage } from '../api-client';
import { test } from './console-fixtures';
import { findSampleMediaPath } from './sample-media';

const VIDEO_BYTES = readFileSync(findSampleMediaPath('mp4'));
const IMAGE_BYTES = readFileSync(findSampleMediaPath('jpg'));
const MEGABYTE = Buffer.alloc(1024 * 1024);
const FIELDS = { title: 'Packing for school', language: 'en', duration: '1:05' };
const UPLOAD_FIELDS = {
  videoFile: new File([VIDEO_BYTES], 'فيديو.mp4'),
  thumbnailFile: new File([IMAGE_BYTES], 'thumbnail.jpg'),
  ...FIELDS,
};

test('the API serves a byte range of an uploaded video', async ({ backend, client }) => {
  await client.post('/videos/new', UPLOAD_FIELDS);

  const [video] = (await fetchFeedPage(backend.url)).videos;
  const response = await fetch(video?.url ?? '', { headers: { range: 'bytes=4-11' } });

  expect(response.status).toBe(206);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(VIDEO_BYTES.subarray(4, 12));
});

test('a direct HLS address is published with file inputs left empty', async ({
  backend,
  client,
}) => {
  const url = 'https://example.com/index.m3u8';

  await client.post('/videos/new', { ...FIELDS, url, videoFile: new File([], '') });

  expect((await fetchFeedPage(backend.url)).videos).toMatchObject([{ url, durationSec: 65 }]);
});

test.for([
  { reason: 'cannot stream a page', fields: { videoFile: '', url: 'https://youtu.be/abc' } },
  { reason: 'Choose a video file or enter', fields: { videoFile: '' } },
  { reason: 'not both', fields: { url: 'https://example.com/a.mp4' } },
  { reason: 'not an MP4 video', fields: { videoFile: new File(['<html>'], 'renamed.mp4') } },
  { reason: 'not a JPEG', fields: { thumbnailFile: new File(['<svg/>'], 'renamed.png') } },
  {
    reason: 'limit of 3 MB',
    fields: { videoFile: new File([VIDEO_BYTES, MEGABYTE, MEGABYTE, MEGABYTE], 'large.mp4') },
  },
  {
    reason: 'limit of 2 MB',
    fields: { thumbnailFile: new File([IMAGE_BYTES, MEGABYTE, MEGABYTE], 'large.jpg') },
  },
])(
  'a refusal with $reason keeps the title and leaves no file',
  async ({ reason, fields }, { backend, client }) => {
    const { text } = await client.post('/videos/new', Object.assign({}, UPLOAD_FIELDS, fields));

    expect(text).toMatch(new RegExp(`class="field-error"[^>]*>[^<]*${reason}`));
    expect(text).toContain(`value="${FIELDS.title}"`);
    expect(readdirSync(backend.config.mediaDirectory)).toEqual([]);
  },
);

test('an edit without files keeps the uploaded ones', async ({ backend, client }) => {
  await client.post('/videos/new', UPLOAD_FIELDS);
  const [video] = (await fetchFeedPage(backend.url)).videos;

  await client.post(`/videos/${video?.id}`, { ...FIELDS, title: 'New title' });

  expect((await fetchFeedPage(backend.url)).videos).toEqual([{ ...video, title: 'New title' }]);
  expect(readdirSync(backend.config.mediaDirectory)).toHaveLength(2);
});

test('replacing the video deletes its previous file', async ({ backend, client }) => {
  await client.post('/videos/new', UPLOAD_FIELDS);
  const [video] = (await fetchFeedPage(backend.url)).videos;

  await client.post(`/videos/${video?.id}`, UPLOAD_FIELDS);

  expect((await fetch(video?.url ?? '')).status).toBe(404);
});

test('a video leaves the feed when unpublished and returns when published', async ({
  backend,
  client,
}) => {
  await client.post('/videos/new', UPLOAD_FIELDS);
  const [video] = (await fetchFeedPage(backend.url)).videos;

  await client.post(`/videos/${video?.id}/unpublish`);
  expect((await fetchFeedPage(backend.url)).videos).toEqual([]);

  await client.post(`/videos/${video?.id}/publish`);
  expect((await fetchFeedPage(backend.url)).videos).toEqual([video]);
});

test('deleting a video deletes its files', async ({ backend, client }) => {
  await client.post('/videos/new', UPLOAD_FIELDS);
  const [video] = (await fetchFeedPage(backend.url)).videos;

  await client.post(`/videos/${video?.id}/delete`);

  expect(readdirSync(backend.config.mediaDirectory)).toEqual([]);
});
