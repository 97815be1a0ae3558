import { PageObject } from './PageObject';

export class ProfilePage extends PageObject {
  readonly signOutButton = this.getButton('Sign out');
  readonly dataLossDialog = this.page.getByRole('alertdialog', {
    name: 'Sign out and lose unsent work?',
  });
  readonly confirmSignOutButton = this.getButton('Delete and sign out');
  readonly cancelSignOutButton = this.getButton('Stay signed in');

  async changePassword(currentPassword: string, newPassword: string): Promise<void> {
    await this.getButton('Change password').click();
    await this.page.getByLabel('Current password').fill(currentPassword);
    await this.page.getByLabel('New password', { exact: true }).fill(newPassword);
    await this.page.getByLabel('Repeat new password').fill(newPassword);
    await this.getButton('Save new password').click();
  }
}
