import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormText from './FormText';
import { mayBeUnfinished, readWeight } from '../../clinical/input/numbers';
import { problemText } from '../../format/problems';
import { poundsText } from '../../format/quantities';

// No further key can mend these, so they show at once. Other problems wait until the field is left.
const BEYOND_MENDING = ['weightTooHigh', 'gramsImperial', 'gramsNegative'];

/** A weight in grams, echoed in pounds and ounces. `onTyping` hears whether the field is in use. */
export default function GramsField({ echoBelow, warning, onTyping, ...rest }) {
  const { t } = useTranslation();
  const [isTyping, setTyping] = useState(false);
  const report = (state) => () => {
    setTyping(state);
    onTyping?.(state);
  };

  function describe(text) {
    const read = readWeight(text);
    if (read.problem) {
      const isDue = isTyping ? BEYOND_MENDING.includes(read.problem) : text.trim() !== '';
      return { error: isDue ? problemText(read) : undefined };
    }
    const looksShort = !isTyping && mayBeUnfinished(read.value);
    return {
      [echoBelow ? 'hint' : 'aside']: poundsText(read.value),
      warning: warning ?? (looksShort ? t('weight.threeDigits') : undefined),
    };
  }

  return (
    <FormText
      numeric
      unit={t('unit.g')}
      read={readWeight}
      describe={describe}
      onFocus={report(true)}
      onBlur={report(false)}
      {...rest}
    />
  );
}
