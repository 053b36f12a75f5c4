import { t } from '../i18n';
import { formatDateTime } from './dates';
import { formatGrams } from './quantities';

/** The message for an input rule's or the store's error, or undefined when there is none. */
export function formatError({ error, at, grams, min, max, length, context }) {
  if (!error) return undefined;
  return t(`error.${error}`, {
    time: at && formatDateTime(at),
    weight: grams && formatGrams(grams),
    min,
    max,
    length,
    context,
  });
}
