import { getExportStatus } from './exportStatus';
import { atAge, babyWith } from '../tests/support/examples';
import { launch, onPhoneWithRecords, RECORDS, reopened } from '../tests/support/stores';

onPhoneWithRecords();

describe('the last export', () => {
  const statusIn = ({ records }) => getExportStatus(records.get('baby'));

  test.each([
    ['a new weight', (a) => a.saveWeight({ ...RECORDS.weights[0], id: 'new' }), 'outdated'],
    ['an edited weight', (a) => a.saveWeight({ ...RECORDS.weights[0], weightG: 3151 }), 'outdated'],
    ['an edited feed', (a) => a.saveFeed({ ...RECORDS.feeds[0], side: 'right' }), 'outdated'],
    ['a deleted feed', (a) => a.deleteEntry('f0'), 'outdated'],
    ['an edited patient', (a) => a.savePatient(babyWith({ note: '35+2' })), 'outdated'],
    ['a change of reference', (a) => a.saveSettings({ chartRef: 'UKWHO' }), 'current'],
    ['another patient’s weight', (a) => a.deleteEntry('w-other'), 'current'],
  ])('after %s, in the same minute', async (_name, change, status) => {
    const { actions, getState } = await launch();
    await actions.markExported(getState().records.get('baby'));
    await change(actions);
    const state = await reopened();
    expect([statusIn(state), state.patients[0].exportedAt]).toEqual([status, atAge(4)]);
  });

  test('is out of date at once if the record changed while the share sheet was open', async () => {
    const { actions, getState } = await launch();
    const printed = getState().records.get('baby');
    await actions.deleteEntry('w0');
    await actions.markExported(printed);
    expect(statusIn(getState())).toBe('outdated');
  });
});
