import type { Credentials } from '@toeboard/shared';
import { PageObject } from './PageObject';

export class SignInPage extends PageObject {
  readonly signInButton = this.getButton('Sign in');

  async submitCredentials({ email, password }: Credentials): Promise<void> {
    await this.page.getByLabel('E-mail', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.signInButton.click();
  }
}
