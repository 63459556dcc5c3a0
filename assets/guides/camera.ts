import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { withScratchFolder } from '../../bench/support/browser';
import { colors } from '../../src/theme';

const READING_MS = 3500;

const STYLE = `
  body { padding-top: 84px; }
  #caption { position: fixed; inset: 0 0 auto; height: 84px; z-index: 99999; display: grid; place-items: center;
    padding: 0 16px; text-align: center; font: 800 21px/26px Roboto, system-ui;
    background: ${colors.ink}; color: ${colors.page}; }
  .tap { position: fixed; z-index: 99999; width: 56px; height: 56px; translate: -50% -50%; pointer-events: none;
    border: 3px solid white; border-radius: 50%; background: #fff5; }`;

/** Shows a finger on the control, and then presses it. */
export async function tap(control, press = () => control.click()) {
  await control.scrollIntoViewIfNeeded();
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const finger = Object.assign(document.createElement('div'), { className: 'tap' });
    finger.style.inset = `${y + height / 2}px auto auto ${x + width / 2}px`;
    document.body.append(finger);
    await finger.animate({ scale: [1.6, 0.8], opacity: [0, 1, 1] }, 600).finished;
    finger.remove();
  });
  await press();
  await control.page().waitForTimeout(500);
}

/** Films each scene under its caption. */
export const film = (page, file, captions, scenes) =>
  withScratchFolder(async (folder) => {
    await page.addStyleTag({ content: STYLE });
    await page.evaluate(() =>
      document.body.append(Object.assign(document.createElement('div'), { id: 'caption' })),
    );
    const showCaption = (words) =>
      page.locator('#caption').evaluate((box, text) => (box.textContent = text), words);
    await showCaption(captions[0]);

    const times = [];
    let rolling = true;
    const shooting = (async () => {
      while (rolling)
        await page.screenshot({
          path: path.join(folder, `${times.push(Date.now())}.jpg`),
          quality: 95,
          caret: 'initial',
        });
    })();
    for (const [index, scene] of scenes.entries()) {
      await showCaption(captions[index]);
      await Promise.all([scene(), page.waitForTimeout(READING_MS)]);
    }
    rolling = false;
    await shooting;

    const list = path.join(folder, 'frames.txt');
    const seconds = (index) => ((times[index + 1] ?? times[index] + 500) - times[index]) / 1000;
    writeFileSync(
      list,
      times.map((_, index) => `file ${index + 1}.jpg\nduration ${seconds(index)}\n`).join(''),
    );
    const encoding =
      '-vf fps=15,scale=out_range=tv -pix_fmt yuv420p -c:v libx264 -crf 27 -movflags +faststart';
    execFileSync('ffmpeg', ['-v', 'error', '-y', '-f', 'concat', '-i', list, ...encoding.split(' '), file]);
  });
