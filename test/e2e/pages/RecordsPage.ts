import { PageObject } from './PageObject';

export class RecordsPage extends PageObject {
  readonly everyoneChip = this.page.getByRole('radio', { name: 'Everyone' });

  async searchRecords(searchText: string): Promise<void> {
    await this.getButton('Search').click();
    await this.page.getByRole('searchbox').fill(searchText);
  }
}
