import { createReturningCoachData } from '@tests/support/setup-builders';

export async function openLineup(app, options = {}) {
  await app.launch({ storedData: createReturningCoachData(options) });
  await app.pressButton('Play Harbour Hawks');
  await app.expectText('Attendance');
}

function getDragHandle(page, playerId) {
  return page.getByTestId(`drag-handle-${playerId}`);
}

export async function getRowY(page, playerId) {
  const { y, height } = await getDragHandle(page, playerId).boundingBox();
  return y + height / 2;
}

/** A hover on a row that is moving or not yet touchable is retried, and each retry scrolls. */
export async function waitForIdleRows(page) {
  await page.getByRole('heading', { name: 'Lineup' }).hover();
  await page.clock.runFor(500);
}

export async function liftRow(page, playerId) {
  await waitForIdleRows(page);
  await getDragHandle(page, playerId).hover();
  await page.mouse.down();
}

export async function movePointerTo(page, y) {
  await page.mouse.move(page.viewportSize().width / 2, y, { steps: 20 });
}

/** Drags the row of playerId onto the row of targetId without releasing it. */
export async function dragOverRow(page, playerId, targetId) {
  await liftRow(page, playerId);
  await movePointerTo(page, await getRowY(page, targetId));
}
