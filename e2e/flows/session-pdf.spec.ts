import { aSession } from '../../src/test/records';
import { button, buyPremium, expect, openTab, test } from '../support/app';
import { exportPdf } from '../support/pdf';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';

test('check 11: after a switch to Spanish, the session PDF is in Spanish', async ({ page }) => {
  const strengthSets = [{ exercise: 'A<1> & Đỗ', reps: 5, kg: 82.5 }];
  await seed(page, {
    sessions: [aSession({ type: 'strength', strengthSets, volumeKg: 412.5, notes: '<b>=1+1</b>' })],
  });

  await openTab(page, 'History');
  await button(page, /^Strength/).click();
  await expect(button(page, 'Export PDF')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Export PDF').click();
  await expect(button(page, 'Start Premium')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await buyPremium(page);

  await openTab(page, 'Today');
  await button(page, 'Settings').click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await button(page, 'Atrás').click();
  await button(page, 'Atrás').click();
  await openTab(page, 'Historial');
  await button(page, /^Fuerza/).click();

  const { text, pdf } = await exportPdf(page, 'Exportar PDF');
  for (const words of [
    'Fuerza',
    'Duración',
    'Lo más destacado',
    'Tu primera sesión de este tipo',
    '82,5',
    'A<1> & Đỗ',
    '<b>=1+1</b>',
  ])
    expect(text).toContain(words);
  expect(text).not.toMatch(/\b(your|the|load|session|sets)\b/i);
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
