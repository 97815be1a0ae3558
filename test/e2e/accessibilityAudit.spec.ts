import { expect, test } from './support/fixtures';
import { listSeriousViolations } from './tours/support/auditScene';

// The tours pass when the audit reports nothing, so these tests inject a defect into a real screen.

test('the audit reports a button without an accessible name', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getButton('Show password').evaluate((button) => button.removeAttribute('aria-label'));

  const violations = await listSeriousViolations(phone.page);

  expect(violations).toEqual([expect.stringMatching(/^light theme, button-name:/)]);
});

for (const { colorScheme, textColor } of [
  { colorScheme: 'light', textColor: 'silver' },
  { colorScheme: 'dark', textColor: 'dimgray' },
]) {
  test(`the audit reports low contrast in the ${colorScheme} theme`, async ({ phone }) => {
    await phone.getText('Sync queue').evaluate((label) => (label.id = 'low-contrast'));
    await phone.page.addStyleTag({
      content: `@media (prefers-color-scheme: ${colorScheme}) {
        #low-contrast { color: ${textColor} !important; }
      }`,
    });

    const violations = await listSeriousViolations(phone.page);

    expect(violations).toEqual([expect.stringContaining(`${colorScheme} theme, color-contrast:`)]);
  });
}
