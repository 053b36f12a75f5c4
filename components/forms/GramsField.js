import { useTranslation } from 'react-i18next';

import FormText from './FormText';
import { useTyping } from './Typing';
import { mayBeUnfinished, parseWeight } from '../../clinical/input/numbers';
import { problemText } from '../../format/problems';
import { poundsText } from '../../format/quantities';

// No further key can mend these, so they show at once. Other problems wait until the field is left.
const IMMEDIATE_ERRORS = ['weightTooHigh', 'gramsImperial', 'gramsNegative'];

/** A weight in grams, echoed in pounds and ounces. It stands inside a `Typing`. */
export default function GramsField({ echoBelow, warning, ...rest }) {
  const { t } = useTranslation();
  const [typingIn, setTypingIn] = useTyping();
  const isTyping = typingIn === rest.name;

  function describe(text) {
    const read = parseWeight(text);
    if (read.problem) {
      const isDue = isTyping ? IMMEDIATE_ERRORS.includes(read.problem) : text.trim() !== '';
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
      read={parseWeight}
      describe={describe}
      onFocus={() => setTypingIn(rest.name)}
      // Android can report the next field's focus before this one's blur.
      onBlur={() => setTypingIn((name) => (name === rest.name ? null : name))}
      {...rest}
    />
  );
}
