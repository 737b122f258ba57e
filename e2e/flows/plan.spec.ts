import { expect, test } from '../support/fixtures';
import { openLineup } from '../support/lineup';

test('scrolling to the end of a long timeline reveals the chart', async ({ app, page }) => {
  const config = { planMode: 'custom', periodSec: 60, subsPerRotation: 3 };
  await openLineup(app, { config });
  await app.pressButton('Build plan');
  const lastRow = page.getByRole('button', { name: /^Rotation \d+ at/ }).last();

  await expect(async () => {
    await lastRow.scrollIntoViewIfNeeded();
    await expect(page.getByText('Projected minutes')).toBeVisible({ timeout: 500 });
  }).toPass();
});
