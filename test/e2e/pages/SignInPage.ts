import type { Credentials } from '@toeboard/shared';
import { PageObject } from './PageObject';

export class SignInPage extends PageObject {
  readonly signInButton = this.getButton(this.t('auth.signIn'));

  async submitCredentials({ email, password }: Credentials): Promise<void> {
    await this.getInput(this.t('auth.email')).fill(email);
    await this.getInput(this.t('auth.password')).fill(password);
    await this.signInButton.click();
  }
}
