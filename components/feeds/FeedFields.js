import { SIDES } from '../../clinical/transfer';
import { t } from '../../i18n';
import GramsField from '../forms/GramsField';
import Field from '../ui/Field';
import FieldRow from '../ui/FieldRow';
import RadioGroup from '../ui/RadioGroup';

const SIDE_OPTIONS = SIDES.map((side) => ({
  value: side,
  label: t(`side.${side}`),
  testID: `feed-side-${side}`,
}));

function FeedWeightField({ name, isTyping, onTypingChange, onChange, onBlur, ...field }) {
  return (
    <GramsField
      testID={`feed-${name}`}
      label={t(`feed.${name}`)}
      size="medium"
      echoBelow
      isTyping={isTyping}
      onChange={(text) => {
        onTypingChange(name);
        onChange(text);
      }}
      onFocus={() => onTypingChange(name)}
      onBlur={() => {
        // Android can report the next field's focus before this one's blur.
        onTypingChange((current) => (current === name ? null : current));
        onBlur?.();
      }}
      {...field}
    />
  );
}

/** The two weighings. `typing` names the one in use. */
export function FeedWeightFields({ pre, post, warning, typing, onTypingChange }) {
  return (
    <Field warning={warning}>
      <FieldRow>
        <FeedWeightField
          name="pre"
          isTyping={typing === 'pre'}
          onTypingChange={onTypingChange}
          {...pre}
        />
        <FeedWeightField
          name="post"
          isTyping={typing === 'post'}
          onTypingChange={onTypingChange}
          {...post}
        />
      </FieldRow>
    </Field>
  );
}

export function SideField({ value, onChange }) {
  return (
    <RadioGroup
      layout="chips"
      optional
      label={t('feed.side')}
      options={SIDE_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
