import { group } from 'd3-array';

import { formatDateTime } from './dates';
import { t } from '../i18n';

/** One time, or each backup's own: the newest alone would hide a save that another one missed. */
function formatBackupTimes(restored) {
  if (restored.every(({ at }) => at === restored[0].at)) return formatDateTime(restored[0].at);
  return restored
    .map(({ name, at }) =>
      t('storage.timeFor', { time: formatDateTime(at), name: t(`storage.name.${name}`) }),
    )
    .join('; ');
}

/** A sentence for each type of damage. One that was restored has its backup's time as `at`. */
export const formatDamage = (damage) =>
  Array.from(
    group(damage, ({ type }) => type),
    ([type, items]) =>
      t(`storage.damage.${type}`, {
        names: [...new Set(items.map(({ name }) => name && t(`storage.name.${name}`)))].join(', '),
        time: type === 'restored' && formatBackupTimes(items),
      }),
  );
