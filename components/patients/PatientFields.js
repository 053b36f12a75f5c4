import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseGestationDays, parseGestationWeeks } from '../../clinical/input/numbers';
import { parseMrn } from '../../clinical/input/text';
import { validateBirthTime } from '../../clinical/input/times';
import { CHARTED_DAYS, SEXES } from '../../clinical/lms';
import { dayOf, elapsed } from '../../clinical/time';
import { ageText } from '../../format/dates';
import { now } from '../../services/clock';
import FormText from '../forms/FormText';
import GramsField from '../forms/GramsField';
import TimeField from '../forms/TimeField';
import Typing from '../forms/Typing';
import Field from '../ui/Field';
import FieldRow from '../ui/FieldRow';
import RadioGroup from '../ui/RadioGroup';

export default function PatientFields({ control, patient, otherPatients, weights, feeds }) {
  const { t } = useTranslation();

  // Every age rests on the birth time, so a default or a slip in the year is pointed out.
  function describeBirth(at) {
    if (at === null) return { warning: t('patient.birthIsNow') };
    if (at === '') return {};
    const age = elapsed(at, now());
    return {
      hint: t('patient.ageNow', { age: ageText(age) }),
      warning: dayOf(age) >= CHARTED_DAYS ? t('patient.birthLongAgo') : undefined,
    };
  }

  return (
    <Typing>
      <FormText
        testID="mrn"
        control={control}
        name="mrn"
        label={t('patient.mrn')}
        icon="id-card-outline"
        autoCapitalize="characters"
        hint={t('patient.mrnHint')}
        read={(text) => parseMrn(text, otherPatients)}
        describe={(text) => {
          const read = parseMrn(text);
          if (read.problem === 'mrnSpace') return { error: t('problem.mrnSpace') };
          return { warning: read.looksLikeName ? t('patient.mrnLikeName') : undefined };
        }}
      />
      <Controller
        control={control}
        name="sex"
        rules={{ required: t('problem.sexMissing') }}
        render={({ field, fieldState }) => (
          <RadioGroup
            layout="cards"
            label={t('patient.sex')}
            options={SEXES.map((sex) => ({
              value: sex,
              label: t(`sex.${sex}`),
              icon: `${sex}-outline`,
              testID: `sex-${sex}`,
            }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <TimeField
        testID="birth-at"
        control={control}
        label={t('patient.birthAt')}
        original={patient?.birthAt}
        read={(at) => validateBirthTime(at, { weights, feeds, now: now() })}
        describe={describeBirth}
      />
      <GramsField
        testID="birth-weight"
        control={control}
        name="grams"
        label={t('patient.birthWeight')}
        size="medium"
      />
      <Field label={t('patient.gestation')} optional>
        <FieldRow>
          <FormText
            testID="gestation-weeks"
            control={control}
            name="weeks"
            numeric
            unit={t('patient.weeks')}
            aria-label={t('patient.gestationWeeks')}
            read={(text, { days }) => parseGestationWeeks(text, days)}
          />
          <FormText
            testID="gestation-days"
            control={control}
            name="days"
            numeric
            unit={t('patient.days')}
            aria-label={t('patient.gestationDays')}
            deps={['weeks']}
            read={parseGestationDays}
          />
        </FieldRow>
      </Field>
    </Typing>
  );
}
