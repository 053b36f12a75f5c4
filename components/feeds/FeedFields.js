import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { readEntryTime } from '../../clinical/input/times';
import { SIDES } from '../../clinical/transfer';
import { now } from '../../services/clock';
import GramsField from '../forms/GramsField';
import NoteField from '../forms/NoteField';
import TimeField from '../forms/TimeField';
import Choices from '../ui/Choices';
import Pair from '../ui/Pair';

/** Children go under the two weights. */
export default function FeedFields({ control, birthAt, takenAt, original, children }) {
  const { t } = useTranslation();
  return (
    <>
      <Pair>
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
      </Pair>
      {children}
      <Controller
        control={control}
        name="side"
        render={({ field }) => (
          <Choices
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
        read={(at) => readEntryTime(at, { birthAt, now: now() })}
      />
      <NoteField testID="feed-note" control={control} />
    </>
  );
}
