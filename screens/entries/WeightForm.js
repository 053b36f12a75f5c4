import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getExpectedGrams, needsAttention, previewWeight } from '../../clinical/assessment';
import { parseNote } from '../../clinical/input/text';
import { validateEntryTime } from '../../clinical/input/times';
import { mayBeUnfinished, parseBodyWeight } from '../../clinical/input/weight';
import { elapsed } from '../../clinical/time';
import BodyWeightField from '../../components/forms/BodyWeightField';
import NoteField from '../../components/forms/NoteField';
import SaveButton from '../../components/forms/SaveButton';
import useFormField from '../../components/forms/useFormField';
import DateTimeField from '../../components/ui/DateTimeField';
import Footer from '../../components/ui/Footer';
import ScrollBody from '../../components/ui/ScrollBody';
import WeightResult from '../../components/weights/WeightResult';
import { formatAge } from '../../format/dates';
import { describeLargeChange } from '../../format/weights';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useSettings } from '../../store/hooks';
import { space } from '../../theme';

/** The fields, live result and Save of a new weight, or of a saved `entry`. */
export default function WeightForm({
  form,
  id,
  record,
  entry,
  typedAt,
  onWeightChange,
  onUnitChange,
  onSave,
  children,
}) {
  const { control } = form;
  const { birthAt } = record.patient;
  const { chartRef } = useSettings();
  const thisMinute = useNow();

  const weightG = parseBodyWeight(useWatch({ control, name: 'weight' })).value;
  const automatic = typedAt.get(weightG);
  const parseTime = (chosen) =>
    validateEntryTime(chosen ?? automatic ?? thisMinute, { birthAt, now: thisMinute });

  const at = useFormField(control, 'at', parseTime, { isPicked: true });
  const weight = useFormField(control, 'weight', parseBodyWeight, { onChange: onWeightChange });
  const note = useFormField(control, 'note', parseNote);

  const measuredAt = parseTime(at.value).value;
  const preview =
    weightG && measuredAt
      ? previewWeight(record, { id, weightG, measuredAt }, chartRef)
      : undefined;
  const isHeldBack =
    preview !== undefined &&
    weight.isTyping &&
    mayBeUnfinished(weight.value, getExpectedGrams(preview, record.patient));
  const shown = isHeldBack ? undefined : preview;
  const { warning, hint } = shown ? describeLargeChange(shown) : {};
  const age = measuredAt && t('entry.age', { age: formatAge(elapsed(birthAt, measuredAt)) });
  const hasHiddenWarning =
    isHeldBack && (preview.fromPrevious.needsCheck || needsAttention(preview));

  return (
    <>
      <ScrollBody fills contentStyle={styles.fields}>
        <DateTimeField
          testID="weight-at"
          label={t('entry.time')}
          labelHint={age}
          earliest={birthAt}
          original={entry?.measuredAt}
          automatic={automatic}
          {...at}
        />
        <BodyWeightField
          testID="weight-grams"
          label={t('weight.label')}
          size="large"
          autoFocus={!entry}
          onUnitChange={onUnitChange}
          warning={warning}
          hint={hint}
          {...weight}
        />
        <NoteField testID="weight-note" {...note} />
        {children}
      </ScrollBody>
      <Footer divided shrinks>
        <WeightResult
          assessment={shown}
          placeholder={t('weight.waiting', { context: isHeldBack ? weight.value.unit : undefined })}
        />
        <SaveButton
          testID="weight-save"
          label={t('weight.save')}
          form={form}
          onSave={onSave}
          showWarning={hasHiddenWarning ? weight.onBlur : undefined}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
});
