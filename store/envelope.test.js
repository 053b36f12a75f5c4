import { disk } from '../tests/fakes/asyncStorage';
import { resetPhone, storedKey } from '../tests/fakes/phone';
import { keychain } from '../tests/fakes/secureStore';
import { babyWith } from '../tests/support/examples';
import {
  getPlainText,
  launch,
  onPhoneWithRecords,
  RECORDS,
  reopened,
  writeBackups,
} from '../tests/support/stores';

onPhoneWithRecords();

test('nothing typed is readable in a key or value, and the key stays on this device', async () => {
  resetPhone();
  const { actions } = await launch();
  await actions.finishSetup('WHO');
  await actions.savePatient(babyWith({ mrn: 'SECRET-42' }));
  await actions.saveWeight({ ...RECORDS.weights[0], note: 'tongue tie' });
  actions.editDraft('baby', { pre: '3300' });
  await writeBackups();

  const stored = [...disk.values]
    .map(([key, value]) => key + value + Buffer.from(value, 'base64').toString('latin1'))
    .join();
  for (const secret of ['SECRET-42', '2026-06', 'tongue tie', ':3150', '"3300"'])
    expect(stored).not.toContain(secret);
  expect([...disk.values.keys()]).toEqual(
    ['patients', 'weights', 'feeds', 'drafts', 'settings'].map((name) => `growth.${name}`),
  );
  expect(JSON.parse(getPlainText('growth.patients'))).toMatchObject({
    format: 2,
    data: [{ mrn: 'SECRET-42' }],
  });
  expect(storedKey()).toHaveLength(32);
  expect(keychain.options).toEqual({ keychainAccessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY' });
  for (const value of disk.values.values()) expect(value.length).toBeGreaterThan(1024);
});

test('a value moved to another key does not open', async () => {
  disk.values.set('growth.feeds', disk.values.get('growth.weights'));
  expect(await reopened()).toMatchObject({ feeds: [], damage: [{ type: 'lost', name: 'feeds' }] });
});
