import { PageObject } from './PageObject';

export class RecordsPage extends PageObject {
  readonly everyoneChip = this.getRadio(this.t('records.filter.everyone'));
  readonly searchInput = this.page.getByRole('searchbox');

  async searchRecords(searchText: string): Promise<void> {
    await this.pressButton('common.search');
    await this.searchInput.fill(searchText);
  }
}
