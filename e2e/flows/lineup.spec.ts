import { expect, test } from '../support/fixtures';
import {
  dragOverRow,
  getRowY,
  liftRow,
  movePointerTo,
  openLineup,
  waitForIdleRows,
} from '../support/lineup';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function expectNames(page, listTitle, expectedNames) {
  const rows = page.getByRole('button', { name: new RegExp(`, ${listTitle}`) });
  const getNames = () =>
    rows.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel.split(',')[0]));
  await expect.poll(getNames).toEqual(expectedNames);
}

test('dragging within the field reorders it', async ({ app, page }) => {
  await openLineup(app);

  await dragOverRow(page, 'ava', 'mia');
  await page.mouse.up();

  await expectNames(page, 'Field', ['Noah', 'Mia', 'Ava', 'Leo', 'Zoe']);
});

test('the other rows make room for the lifted row', async ({ app, page }) => {
  await openLineup(app);
  const getRowDistance = async () => (await getRowY(page, 'leo')) - (await getRowY(page, 'mia'));

  await dragOverRow(page, 'kai', 'leo');

  await expect.poll(getRowDistance).toBe(100);
});

test('a drop on a full field displaces the previewed player', async ({ app, page }) => {
  await openLineup(app);

  await dragOverRow(page, 'kai', 'leo');
  await expect(page.getByRole('button', { name: 'Zoe, Field, To bench' })).toBeVisible();
  await page.mouse.up();

  await expectNames(page, 'Field', ['Ava', 'Noah', 'Mia', 'Kai', 'Leo']);
  await expectNames(page, 'Bench', ['Zoe', 'Isla', 'Finn']);
});

test('a row can be dragged again after it has changed lists', async ({ app, page }) => {
  await openLineup(app);
  await dragOverRow(page, 'ava', 'isla');
  await page.mouse.up();
  await expectNames(page, 'Bench', ['Kai', 'Isla', 'Ava', 'Finn']);

  await dragOverRow(page, 'ava', 'leo');
  await page.mouse.up();

  await expectNames(page, 'Field', ['Noah', 'Mia', 'Ava', 'Leo', 'Zoe']);
});

test('a long press on the name drags the row without opening its sheet', async ({ app, page }) => {
  await openLineup(app);

  await waitForIdleRows(page);
  await page.getByRole('button', { name: 'Finn, Bench' }).hover();
  await page.mouse.down();
  await page.clock.runFor(400);
  await movePointerTo(page, await getRowY(page, 'kai'));
  await page.mouse.up();

  await expectNames(page, 'Bench', ['Finn', 'Kai', 'Isla']);
  await expect(page.getByRole('heading', { name: 'Finn' })).toBeHidden();
});

test('a row held at the bottom edge scrolls a long list to Unavailable', async ({ app, page }) => {
  await openLineup(app, { playerCount: 50 });

  await liftRow(page, 'ava');
  await movePointerTo(page, page.viewportSize().height - 60);
  await expect(page.getByRole('heading', { name: 'Unavailable' })).toBeInViewport();
  await expect(page.getByText('Tap a player who isn’t here today')).toBeHidden();
  await page.mouse.up();

  await expectNames(page, 'Unavailable', ['Ava']);
});

test('a row held at the top edge scrolls a long list to Field', async ({ app, page }) => {
  await openLineup(app, { playerCount: 30 });

  await liftRow(page, 'player30');
  await movePointerTo(page, 100);
  await expect(page.getByRole('button', { name: /^Attendance/ })).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expectNames(page, 'Field', ['Player30', 'Ava', 'Noah', 'Mia', 'Leo']);
});
