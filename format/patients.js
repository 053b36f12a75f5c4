import { elapsed } from '../clinical/time';
import { t } from '../i18n';
import { ageText } from './dates';
import { joinParts } from './quantities';

export const mrnText = ({ mrn }) => t('patient.mrnIs', { mrn });

export const sexText = ({ sex }) => t(`sex.${sex}`);

export const gestationText = ({ note }) => note && t('patient.gestationIs', { note });

export const sexAndAgeText = (patient, now) =>
  joinParts(sexText(patient), ageText(elapsed(patient.birthAt, now)));
