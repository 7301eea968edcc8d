import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { seedDemo } from '@/dev/demo/seedDemo';
import { PROJECT_ID } from '@/dev/stack/ports';
import { runScript } from '@/dev/stack/runScript';
import { getChromiumOptions } from '@/test/support/chromium';
import { TestBackend } from '@/test/support/TestBackend';
import { TEST_STACK_CONFIG } from '@/test/support/testStackConfig';
import { runWithTestStack } from '../runWithTestStack';
import { captureScreens, SCREENSHOT_SIZE } from './captureScreens';

const OUTPUT_PATH = 'docs/screenshots.webp';
const GAP = 40;
const CORNER_RADIUS = 56;

async function writeRow(screenshots: Buffer[]): Promise<void> {
  const { width, height } = SCREENSHOT_SIZE;
  const drawFrame = (attributes: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}" ${attributes}/></svg>`,
    );
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([
          { input: drawFrame('fill="none" stroke="gray" stroke-width="4"') },
          { input: drawFrame(''), blend: 'dest-in' },
        ])
        .toBuffer(),
      left: index * (width + GAP),
      top: 0,
    })),
  );
  const rowWidth = screenshots.length * (width + GAP) - GAP;
  await sharp({ create: { width: rowWidth, height, channels: 4, background: 'transparent' } })
    .composite(layers)
    .webp()
    .toFile(OUTPUT_PATH);
}

runScript(() =>
  runWithTestStack({ serveApp: true }, async () => {
    const backend = new TestBackend(TEST_STACK_CONFIG, PROJECT_ID);
    await seedDemo(backend.server, TEST_STACK_CONFIG);
    await backend.runJobs();
    const browser = await chromium.launch(getChromiumOptions());
    try {
      await writeRow(await captureScreens(browser));
    } finally {
      await browser.close();
    }
    console.log(`Wrote ${OUTPUT_PATH}`);
  }),
);
