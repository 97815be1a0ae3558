import { PageObject } from './PageObject';

export class ProfilePage extends PageObject {
  readonly signOutButton = this.getButton(this.t('profile.signOut'));
  readonly dataLossDialog = this.page.getByRole('dialog', {
    name: this.t('profile.unsent.title'),
  });
  readonly confirmSignOutButton = this.getButton(this.t('profile.unsent.confirm'));
  readonly cancelSignOutButton = this.getButton(this.t('profile.unsent.cancel'));

  async changePassword(currentPassword: string, newPassword: string): Promise<void> {
    await this.pressButton('profile.password.title');
    await this.getInput(this.t('profile.password.fields.current_password')).fill(currentPassword);
    await this.getInput(this.t('profile.password.fields.new_password')).fill(newPassword);
    await this.getInput(this.t('profile.password.fields.confirmation')).fill(newPassword);
    await this.pressButton('profile.password.save');
  }
}
