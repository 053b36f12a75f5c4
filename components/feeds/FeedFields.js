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

function FeedWeightField({ name, value, isTyping, wasRefused, onTypingChange, onChange, onBlur }) {
  return (
    <GramsField
      testID={`feed-${name}`}
      label={t(`feed.${name}`)}
      size="medium"
      echoBelow
      isTyping={isTyping}
      onChange={(text) => {
        onTypingChange(name);
        onChange(name, text);
      }}
      onFocus={() => onTypingChange(name)}
      onBlur={() => {
        // Android can report the next field's focus before this one's blur.
        onTypingChange((current) => (current === name ? null : current));
        onBlur?.();
      }}
      value={value}
      error={wasRefused}
    />
  );
}

/** The two weighings. `typing` names the one in use. */
export function FeedWeightFields({ pre, post, warning, typing, ...shared }) {
  return (
    <Field warning={warning}>
      <FieldRow>
        <FeedWeightField name="pre" value={pre} isTyping={typing === 'pre'} {...shared} />
        <FeedWeightField name="post" value={post} isTyping={typing === 'post'} {...shared} />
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
