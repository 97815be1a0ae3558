import { PageObject } from './PageObject';

export class ProfilePage extends PageObject {
  readonly signOutButton = this.getButton('Sign out');
  readonly dataLossDialog = this.page.getByRole('alertdialog', {
    name: 'Sign out and lose unsent work?',
  });
  readonly confirmSignOutButton = this.getButton('Delete and sign out');
  readonly cancelSignOutButton = this.getButton('Stay signed in');
}
