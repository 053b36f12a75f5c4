import { sortByLastActivity } from './selectors';
import { atAge } from '../tests/support/examples';
import { launch, onPhoneWithRecords, reopened } from '../tests/support/stores';

onPhoneWithRecords();

test('a change rebuilds its own patient’s record alone, and puts it first within the minute', async () => {
  const { actions, getState } = await launch();
  const before = getState().records;
  for (const patientId of ['baby', 'other', 'baby']) {
    await actions.saveWeight({
      id: `${getState().weights.length}`,
      patientId,
      measuredAt: atAge(4),
      weightG: 3200,
    });
    expect(sortByLastActivity(getState().records)[0].patient.id).toBe(patientId);
  }
  const { records } = getState();
  await actions.deleteEntry('w0');
  expect(getState().records.get('other')).toBe(records.get('other'));
  expect(getState().records.get('baby').feeds).toBe(before.get('baby').feeds);
  expect(getState().records).toEqual((await reopened()).records);
});
