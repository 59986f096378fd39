// Rewrites dev/api/media. Needs ffmpeg on PATH.
// Usage: tsx dev/api/generate-sample-videos.ts <path of Chromium>
import { CONTENT_LANGUAGES, type ContentLanguage } from '@miqdar/api-contract';
import { iconPaths, palettes } from '@miqdar/design-tokens';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { runMain } from '../../apps/backend/src/process';
import { SAMPLE_MEDIA_DIRECTORY } from './sample-content';
import { SAMPLE_VIDEO_SLIDES, type Slide } from './sample-video-slides';

const SLIDE_DURATION_SEC = 4;
const FRAME_RATE = 15;
const FONT_PATHS = [
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  require.resolve('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf'),
];

const colors = palettes.dark;
const fontFaces = FONT_PATHS.map(
  (path, index) =>
    `@font-face { font-family: font${index}; src: url(data:font/ttf;base64,${readFileSync(path, 'base64')}) }`,
);
const STYLES = `
  ${fontFaces.join('\n')}
  body { margin: 0; font: 50px/1.4 font0, font1; color: ${colors.onBrand} }
  main { display: flex; align-items: center; gap: 96px; height: 100vh; padding-inline: 88px 56px;
    background: linear-gradient(135deg, ${colors.brandGradientStart}, ${colors.brandGradientEnd}) }
  svg { flex: none; width: 140px; padding: 50px; border-radius: 50%; background: ${colors.onBrand};
    fill: none; stroke: ${colors.brand}; stroke-width: 1.5; stroke-linecap: round; stroke-linejoin: round;
    box-shadow: 0 0 0 40px ${colors.primary}40, 0 0 0 190px ${colors.primary}18, 0 0 0 400px ${colors.primary}10 }
`;

function renderSlide(icon: Slide['icon'], text: string, language: ContentLanguage): string {
  return `<main dir="${language === 'ar' ? 'rtl' : 'ltr'}">
    <svg viewBox="0 0 24 24"><path d="${iconPaths[icon]}"/></svg><p>${text}</p>
  </main>`;
}

/** H.264 in yuv420p plays on every phone. faststart lets playback begin before the download ends. */
function encodeVideo(slideImages: Buffer[], outputPath: string): void {
  const options = [
    ['-y', '-loglevel', 'error'],
    ['-f', 'image2pipe', '-framerate', `1/${SLIDE_DURATION_SEC}`, '-i', '-'],
    ['-vf', `fps=${FRAME_RATE},tmix=frames=5,format=yuv420p`],
    ['-c:v', 'libx264', '-profile:v', 'main', '-crf', '28', '-movflags', '+faststart'],
  ];
  execFileSync('ffmpeg', [...options.flat(), outputPath], { input: Buffer.concat(slideImages) });
}

runMain(async () => {
  const browser = await chromium.launch({ executablePath: process.argv[2] });
  const page = await browser.newPage({ viewport: { width: 960, height: 540 } });
  await page.addStyleTag({ content: STYLES });
  const showHtml = (html: string): Promise<void> =>
    page.evaluate((bodyHtml) => {
      document.body.innerHTML = bodyHtml;
    }, html);

  for (const [name, slides] of Object.entries(SAMPLE_VIDEO_SLIDES)) {
    for (const language of CONTENT_LANGUAGES) {
      const basePath = join(SAMPLE_MEDIA_DIRECTORY, `${name}-${language}`);
      await showHtml(renderSlide(slides[0].icon, '', language));
      await page.screenshot({ path: `${basePath}.jpg`, quality: 85 });

      const slideImages: Buffer[] = [];
      for (const slide of slides) {
        await showHtml(renderSlide(slide.icon, slide[language], language));
        slideImages.push(await page.screenshot());
      }
      encodeVideo(slideImages, `${basePath}.mp4`);
    }
  }
  await browser.close();
});
