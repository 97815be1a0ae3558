import { act, screen } from '@testing-library/react-native';
import type { FieldKind, TemplateField } from '@toeboard/shared';
import {
  createDraft,
  enterText,
  pressButton,
  pressRadio,
  renderApp,
  selectOption,
} from '../../../../../../test/support/jest';
import {
  changeNearMissTemplate,
  getSiteId,
  renderFilledForm,
  REPORT_TITLE,
  resumeDraft,
  submitReport,
} from '../../../../../../test/support/jest/reportForm';
import { updateReportDraft } from '../../../store';

const MANY_OPTIONS = ['Head', 'Eye', 'Arm', 'Hand', 'Back', 'Leg', 'Foot'];

function buildField(kind: FieldKind, overrides: Partial<TemplateField> = {}): TemplateField {
  return { key: 'answer', label: 'Question', kind, required: true, ...overrides };
}

describe('a number field', () => {
  it.each([
    ['1,5', ',', 1.5],
    [' 12 ', '.', 12],
    ['٣', '.', 3],
    ['0', '.', 0],
    ['-4', '.', -4],
  ])('submits %j with decimal separator %j as %d', async (text, decimalSeparator, answer) => {
    const app = await renderFilledForm([buildField('number')]);
    act(() => app.device.setSystemLocale({ decimalSeparator }));

    await enterText('Question', text);

    expect((await submitReport(app)).answers).toEqual({ answer });
  });

  it.each([
    ['1,.2', 'Enter a number such as 12 or 1.5'],
    ['1,500', 'This could be read two ways. Write thousands as 1500 and decimals as 1.5'],
    ['9007199254740993', 'Use 15 digits or fewer'],
    [' ', 'Enter a number'],
  ])('refuses %j with a message', async (text, expectedMessage) => {
    await renderFilledForm([buildField('number')]);

    await enterText('Question', text);
    await pressButton('Submit');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  async function resumeDraftWithDecimalComma(answer: number) {
    const app = await renderApp();
    act(() => app.device.setSystemLocale({ decimalSeparator: ',' }));
    await changeNearMissTemplate(app, [buildField('number')]);
    const values = { site_id: getSiteId(app, 'Depot'), answers: { answer } };
    await app.dispatch(updateReportDraft(await createDraft(app, REPORT_TITLE), values));
    await resumeDraft();
    return app;
  }

  it('shows a stored number with the decimal comma', async () => {
    await resumeDraftWithDecimalComma(1.125);

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('1,125');
  });

  it('submits a stored number unchanged in a decimal-comma region', async () => {
    const app = await resumeDraftWithDecimalComma(1.125);

    expect((await submitReport(app)).answers).toEqual({ answer: 1.125 });
  });
});

describe('a yes/no field', () => {
  it('accepts No when it is required', async () => {
    const app = await renderFilledForm([buildField('bool')]);

    await pressRadio('No');

    expect((await submitReport(app)).answers).toEqual({ answer: false });
  });

  it('is cleared by a second tap when it is optional', async () => {
    const app = await renderFilledForm([buildField('bool', { required: false })]);

    await pressRadio('Yes');
    await pressRadio('Yes');

    expect((await submitReport(app)).answers).toEqual({});
  });
});

describe('a choice field with many options', () => {
  it('submits the selected option', async () => {
    const app = await renderFilledForm([buildField('choice', { options: MANY_OPTIONS })]);

    selectOption('Question', 'Hand');

    expect((await submitReport(app)).answers).toEqual({ answer: 'Hand' });
  });

  it('can be cleared when it is optional', async () => {
    const app = await renderFilledForm([
      buildField('choice', { options: MANY_OPTIONS, required: false }),
    ]);

    selectOption('Question', 'Hand');
    selectOption('Question', 'No answer');

    expect((await submitReport(app)).answers).toEqual({});
  });
});

describe('a date field', () => {
  async function renderWithDate(date: Date) {
    const app = await renderFilledForm([buildField('date', { required: false })]);
    await pressButton('Question');
    await act(async () => app.device.dateTimePicker.confirm(date));
    return app;
  }

  it.each([0, 23])('submits the local date of a selection at hour %d', async (hour) => {
    const app = await renderWithDate(new Date(2027, 2, 15, hour));

    expect((await submitReport(app)).answers).toEqual({ answer: '2027-03-15' });
  });

  it('reopens the picker at local noon on the chosen date', async () => {
    const app = await renderWithDate(new Date(2027, 2, 15, 23));

    await pressButton('Question');

    expect(app.device.dateTimePicker.getProps()?.value).toEqual(new Date(2027, 2, 15, 12));
  });

  it('can be cleared when it is optional', async () => {
    const app = await renderWithDate(new Date(2027, 2, 15));

    await pressButton('Clear Question');

    expect((await submitReport(app)).answers).toEqual({});
  });
});

it.each(['plant.id', 'items[0]', 'constructor'])(
  'submits an answer under the key %j',
  async (key) => {
    const app = await renderFilledForm([buildField('text', { key })]);

    await enterText('Question', 'Tower crane');

    expect(Object.entries((await submitReport(app)).answers)).toEqual([[key, 'Tower crane']]);
  },
);
