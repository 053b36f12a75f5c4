import { t } from '../i18n';
import { dateTimeText } from './dates';
import { gramsText } from './quantities';

/** The message for an input rule's or the store's problem, or undefined when there is none. */
export function problemText({ problem, at, grams, min, max, length, context }) {
  if (!problem) return undefined;
  return t(`problem.${problem}`, {
    time: at && dateTimeText(at),
    weight: grams && gramsText(grams),
    min,
    max,
    length,
    context,
  });
}
