import { logoPaths, palettes } from '@miqdar/design-tokens';
import { launchChromium } from '../test/browser/support/chromium';

const ICON_SIZE = 1024;
const { brandGradientStart, brandGradientEnd, onBrand } = palettes.light;

// Android crops an adaptive icon to its central 61%, so that logo needs the larger margin.
const ICONS = [
  {
    fileName: 'icon.png',
    margin: 3,
    background: `linear-gradient(135deg, ${brandGradientStart}, ${brandGradientEnd})`,
  },
  { fileName: 'adaptive-icon.png', margin: 9, background: 'none' },
];

function renderIcon(margin: number, background: string): string {
  const viewBoxSize = 24 + 2 * margin;
  return `<body style="margin: 0">
    <svg style="display: block; background: ${background}" viewBox="${-margin} ${-margin} ${viewBoxSize} ${viewBoxSize}">
      <mask id="graduations">
        <rect width="24" height="24" fill="white" />
        <path d="${logoPaths.graduations}" stroke="black" stroke-width="1.4" stroke-linecap="round" />
      </mask>
      <path d="${logoPaths.drop}" fill="${onBrand}" mask="url(#graduations)" />
    </svg>`;
}

async function generateAppIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { fileName, margin, background } of ICONS) {
    await page.setContent(renderIcon(margin, background));
    await page.screenshot({ path: `apps/mobile/assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateAppIcons();
