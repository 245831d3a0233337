import { expect, test } from '../support/fixtures';

test('the history is grouped again after a time zone change', async ({ app, page, context }) => {
  const session = await context.newCDPSession(page);
  await page.clock.setFixedTime('2026-03-10T12:00:00Z');
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Paris' });
  await app.launch();
  await app.executeUserSql(`INSERT INTO history_items (id, entry_id, label, query, viewed_at)
    VALUES ('a', 1, 'mot', '', ${Date.parse('2026-03-10T02:00:00Z')})`);
  await app.launch();
  await app.getTab('Historique').click();
  await expect(page.getByRole('heading', { name: 'Aujourd’hui' })).toBeVisible();

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Toronto' });
  await app.launch();
  await app.getTab('Historique').click();

  await expect(page.getByRole('heading', { name: 'Hier' })).toBeVisible();
});
