import { expect, test } from '../support/fixtures';

test('a typed and pasted squad survives a relaunch', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('Create your first team');
  await app.enterText('Team name', 'Harbour Hawks');
  await app.pressControl('radio', 'Futsal');
  await app.pressButton('Create team');

  await app.pressButton('Add player');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  for (const name of ['Ava', 'Noah']) {
    await app.enterText('Name', name);
    await page.keyboard.press('Enter');
    await app.expectText(`${name} added`);
  }
  await app.pressButton('Done');

  await app.pressButton('Paste a list');
  await app.enterText('Players', '1. Ava\n2. Mia #9\n3. Leo (10)');
  await app.pressButton('Check the list');
  await app.pressButton('Add 2 players');
  await app.expectText('4 of 6 free players');

  await page.reload();
  await app.expectText('Futsal · 4 players');
});
