/** The date picker as Android presents it: a dialog. The browser tests cover the inline one. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMemoryApi } from './support/memoryApi';
import { renderSignedInApp } from './support/renderApp';

// Still 10 March in Bogotá.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-11T02:00:00Z') }));
afterEach(() => jest.clearAllTimers());

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function openDateRangeSheet() {
  const api = createMemoryApi();
  const { datePicker } = await renderSignedInApp(api, api.createOwner({}));
  await pressControl('tab', 'History');
  await pressControl('button', 'Dates');
  await pressControl('radio', 'Choose dates');
  return datePicker;
}

it("offers no day after the network's today", async () => {
  const { pickDate } = await openDateRangeSheet();

  await pressControl('button', 'From Mar 10');

  expect(pickDate).toHaveBeenCalledWith({
    value: '2027-03-10',
    maxDate: '2027-03-10',
  });
});

it.each([
  [
    'extends the range to an earlier first day',
    'From',
    '2027-03-01',
    'Mar 1 – 10',
  ],
  [
    'moves both days when the last precedes the first',
    'To',
    '2027-03-04',
    'Mar 4',
  ],
  ['keeps the range when the dialog is dismissed', 'From', null, 'Mar 10'],
])('%s', async (_title, bound, pickedDay, expectedRange) => {
  const { pickDate } = await openDateRangeSheet();
  pickDate.mockResolvedValue(pickedDay);

  await pressControl('button', `${bound} Mar 10`);
  await pressControl('button', `Show ${expectedRange}`);

  expect(screen.getByTestId('date-filter')).toHaveTextContent(expectedRange);
});
