import { disk } from '../tests/fakes/asyncStorage';
import { resetPhone, storedKey } from '../tests/fakes/phone';
import { keychain } from '../tests/fakes/secureStore';
import { babyWith } from '../tests/support/examples';
import {
  launch,
  onPhoneWithRecords,
  getPlainText,
  RECORDS,
  reopened,
} from '../tests/support/stores';

onPhoneWithRecords();

test('nothing typed is readable in a key or value, and the key stays on this device', async () => {
  resetPhone();
  const { actions } = await launch();
  await actions.finishSetup('WHO');
  await actions.savePatient(babyWith({ mrn: 'SECRET-42' }));
  await actions.saveWeight({ ...RECORDS.weights[0], note: 'tongue tie' });
  await actions.saveDrafts(RECORDS.drafts);

  const stored = [...disk.values]
    .map(([key, value]) => key + value + Buffer.from(value, 'base64').toString('latin1'))
    .join();
  for (const secret of ['SECRET-42', '2026-06', 'tongue tie', ':3150', ':3300'])
    expect(stored).not.toContain(secret);
  expect([...disk.values.keys()]).toEqual(
    ['patients', 'weights', 'feeds', 'drafts', 'settings'].map((name) => `growth.${name}`),
  );
  expect(JSON.parse(getPlainText('growth.patients'))).toMatchObject({
    format: 1,
    data: [{ mrn: 'SECRET-42' }],
  });
  expect(storedKey()).toHaveLength(32);
  expect(keychain.options).toEqual({ keychainAccessible: 'WHEN_UNLOCKED_THIS_DEVICE_ONLY' });
  for (const value of disk.values.values()) expect(value.length).toBeGreaterThan(1024);
});

test('a value moved to another key does not open', async () => {
  disk.values.set('growth.feeds', disk.values.get('growth.weights'));
  expect(await reopened()).toMatchObject({ feeds: [], unreadableCopies: { length: 1 } });
});
