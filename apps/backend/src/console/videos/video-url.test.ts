import { expect, test } from 'vitest';
import { findVideoUrlProblem } from './video-url';

test.each([
  ['https://example.com/a.MP4?signature=1', null],
  ['https://example.com/live/index.m3u8', null],
  ['https://www.youtube.com/watch?v=abc', 'pageLink'],
  ['youtu.be/abc', 'pageLink'],
  ['https://m.facebook.com/page/videos/1.mp4', 'pageLink'],
  ['https://fb.watch/abc/', 'pageLink'],
  ['https://example.com/watch?file=a.mp4', 'notMedia'],
  ['http://example.com/a.mp4', 'insecure'],
  ['https://user:password@example.com/a.mp4', 'malformed'],
  ['a.mp4', 'malformed'],
])('the problem of %s is %s', (url, expectedProblem) => {
  expect(findVideoUrlProblem(url)).toBe(expectedProblem);
});
