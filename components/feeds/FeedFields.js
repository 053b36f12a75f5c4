import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { validateEntryTime } from '../../clinical/input/times';
import { SIDES } from '../../clinical/transfer';
import { now } from '../../services/clock';
import GramsField from '../forms/GramsField';
import NoteField from '../forms/NoteField';
import TimeField from '../forms/TimeField';
import FieldRow from '../ui/FieldRow';
import RadioGroup from '../ui/RadioGroup';

/** Children go under the two weights. */
export default function FeedFields({ control, birthAt, takenAt, original, children }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        {['pre', 'post'].map((name) => (
          <GramsField
            key={name}
            testID={`feed-${name}`}
            control={control}
            name={name}
            label={t(`feed.${name}`)}
            size="medium"
            echoBelow
          />
        ))}
      </FieldRow>
      {children}
      <Controller
        control={control}
        name="side"
        render={({ field }) => (
          <RadioGroup
            layout="chips"
            optional
            label={t('feed.side')}
            options={SIDES.map((side) => ({
              value: side,
              label: t(`side.${side}`),
              testID: `feed-side-${side}`,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <TimeField
        testID="feed-at"
        control={control}
        label={t('feed.time')}
        earliest={birthAt}
        fallback={takenAt}
        original={original}
        read={(at) => validateEntryTime(at, { birthAt, now: now() })}
      />
      <NoteField testID="feed-note" control={control} />
    </>
  );
}
