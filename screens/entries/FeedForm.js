import { parseFeedValues } from '../../clinical/input/feed';
import { parseNote } from '../../clinical/input/text';
import { EARLIEST_BIRTH, validateEntryTime } from '../../clinical/input/times';
import { mayBeUnfinished, MIN_USUAL_WEIGHT_G, parseWeight } from '../../clinical/input/weight';
import { previewSitting } from '../../clinical/sitting';
import { assessFeed, findBodyWeightNear, mayBeAnotherBaby, SIDES } from '../../clinical/transfer';
import FeedResult from '../../components/feeds/FeedResult';
import NoteField from '../../components/forms/NoteField';
import SaveButton from '../../components/forms/SaveButton';
import useFormField from '../../components/forms/useFormField';
import DateTimeField from '../../components/ui/DateTimeField';
import Field from '../../components/ui/Field';
import FieldRow from '../../components/ui/FieldRow';
import Footer from '../../components/ui/Footer';
import RadioGroup from '../../components/ui/RadioGroup';
import ScrollBody from '../../components/ui/ScrollBody';
import TextField from '../../components/ui/TextField';
import { formatCalendarDate } from '../../format/dates';
import { formatGrams } from '../../format/quantities';
import { t } from '../../i18n';
import { now, useNow } from '../../services/clock';
import { useSettings } from '../../store/hooks';

const SIDE_OPTIONS = SIDES.map((side) => ({
  value: side,
  label: t(`side.${side}`),
  testID: `feed-side-${side}`,
}));

function getPreWeightWarning(preG, bodyWeight) {
  if (!bodyWeight) return preG < MIN_USUAL_WEIGHT_G ? t('weight.threeDigits') : undefined;
  if (!mayBeAnotherBaby(preG, bodyWeight)) return undefined;
  return t('feed.anotherBaby', {
    weight: formatGrams(bodyWeight.weightG),
    date: formatCalendarDate(bodyWeight.measuredAt),
  });
}

/**
 * The fields, live result and Save of an unsaved feed, or of a saved `entry`. Unless she sets its time,
 * that is `takenAt`, or else the minute of Save. Children stand under the fields.
 */
export default function FeedForm({
  form,
  record,
  entry,
  takenAt,
  autoFocus,
  header,
  onChange,
  onSave,
  children,
}) {
  const { control } = form;
  const bands = useSettings();
  const thisMinute = useNow();
  const birthAt = record?.patient.birthAt;
  const parseTime = (chosen) =>
    validateEntryTime(chosen ?? takenAt ?? thisMinute, { birthAt, now: thisMinute });

  const pre = useFormField(control, 'pre', parseWeight, { onChange });
  const post = useFormField(control, 'post', parseWeight, { onChange });
  const side = useFormField(control, 'side', undefined, { onChange, isPicked: true });
  const at = useFormField(control, 'at', parseTime, { onChange, isPicked: true });
  const note = useFormField(control, 'note', parseNote, { onChange });

  const [preG, postG] = [parseWeight(pre.value).value, parseWeight(post.value).value];
  const measuredAt = parseTime(at.value).value;
  const feed = { id: entry?.id, measuredAt, preG, postG, side: side.value };
  const sitting = preG && postG && measuredAt ? previewSitting(record, feed, bands) : undefined;
  const bodyWeight = record && findBodyWeightNear(record, measuredAt ?? thisMinute);
  const warning = preG && getPreWeightWarning(preG, bodyWeight);

  const isPreUnfinished =
    pre.isTyping && mayBeUnfinished({ text: pre.value }, postG ?? bodyWeight?.weightG);
  const isUnfinished =
    isPreUnfinished || (post.isTyping && mayBeUnfinished({ text: post.value }, preG));
  const hasHiddenWarning =
    (isPreUnfinished && warning) ||
    (isUnfinished && sitting && assessFeed(feed, bands).needsReweigh);

  function showWarning() {
    pre.onBlur();
    post.onBlur();
  }

  const grams = { numeric: true, size: 'medium', unit: t('unit.g') };
  return (
    <>
      <ScrollBody fills>
        {header}
        <Field warning={isPreUnfinished ? undefined : warning}>
          <FieldRow>
            <TextField
              testID="feed-pre"
              label={t('feed.pre')}
              autoFocus={autoFocus === 'pre'}
              {...grams}
              {...pre}
            />
            <TextField
              testID="feed-post"
              label={t('feed.post')}
              autoFocus={autoFocus === 'post'}
              {...grams}
              {...post}
            />
          </FieldRow>
        </Field>
        <RadioGroup
          layout="chips"
          optional
          label={t('feed.side')}
          options={SIDE_OPTIONS}
          {...side}
        />
        <DateTimeField
          testID="feed-at"
          label={t('feed.time')}
          earliest={birthAt ?? EARLIEST_BIRTH}
          original={entry?.measuredAt}
          automatic={takenAt}
          {...at}
        />
        <NoteField testID="feed-note" {...note} />
        {children}
      </ScrollBody>
      <Footer divided shrinks>
        <FeedResult feedId={feed.id} sitting={isUnfinished ? undefined : sitting} />
        <SaveButton
          testID="feed-save"
          label={t(record ? 'feed.save' : 'feed.saveTo')}
          form={form}
          onSave={(values) =>
            onSave(parseFeedValues({ ...values, at: values.at ?? takenAt ?? now() }))
          }
          showWarning={hasHiddenWarning ? showWarning : undefined}
        />
      </Footer>
    </>
  );
}
