import { createPausedGame } from '@tests/support/game-builders';
import { START_TIME_MS } from '@tests/support/stored-data';

import { expect, test } from '../support/fixtures';
import { launchWithGame } from '../support/game';

/** Runs in the page. Records each sound that plays to its end, and each utterance. */
function recordAudio() {
  window.audioRecord = { sounds: [], utterances: [] };
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener('ended', () => window.audioRecord.sounds.push(this.src), { once: true });
    return play.call(this);
  };
  speechSynthesis.speak = ({ text }) => window.audioRecord.utterances.push(text);
}

test('the real audio adapter plays the chime and says the names', async ({ app, page }) => {
  const game = createPausedGame({ elapsedSec: 265, nowMs: START_TIME_MS });
  await page.addInitScript(recordAudio);
  await launchWithGame(app, game);

  await app.pressButton('Resume');
  await app.advanceTime(5);

  await expect
    .poll(() => page.evaluate(() => window.audioRecord))
    .toEqual({
      sounds: [expect.stringContaining('prepare_subs')],
      utterances: ['Prepare subs. Kai on for Ava. Isla on for Noah. Finn on for Mia.'],
    });
});
