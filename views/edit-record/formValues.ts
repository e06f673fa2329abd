import type {IntlShape} from 'react-intl';
import {object, string} from 'yup';
import {
  MAX_YEAR,
  MIN_YEAR,
  RECORD_TEXT_LIMITS,
} from '../../database/recordsLimits';
import type {VinylRecord} from '../../database/schema/records';
import {parseBarcode} from '../../recognition/barcode';
import {pickReleaseFields, type ReleaseFields} from '../../recognition/release';
import {messages} from './messages';

export type TextFieldName =
  | 'artist'
  | 'title'
  | 'label'
  | 'catalogNo'
  | 'year'
  | 'format'
  | 'country'
  | 'barcode'
  | 'mediaCondition'
  | 'sleeveCondition'
  | 'notes';

export interface FormValues extends Record<TextFieldName, string> {
  /** The release that the record is linked to, as it was when linked. */
  match: ReleaseFields | null;
  isPressingConfirmed: boolean;
}

export function getReleaseValues(release: Partial<ReleaseFields>) {
  return {
    artist: release.artist ?? '',
    title: release.title ?? '',
    label: release.label ?? '',
    catalogNo: release.catalogNo ?? '',
    year: String(release.year ?? ''),
    format: release.format ?? '',
    country: release.country ?? '',
  };
}

export function getInitialValues(record: VinylRecord | null): FormValues {
  return {
    ...getReleaseValues(record ?? {}),
    barcode: record?.barcode ?? '',
    mediaCondition: record?.mediaCondition ?? '',
    sleeveCondition: record?.sleeveCondition ?? '',
    notes: record?.notes ?? '',
    match: record?.releaseId ? pickReleaseFields(record) : null,
    isPressingConfirmed: record?.isPressingConfirmed ?? false,
  };
}

/** Converts valid form values to the record's columns. */
export function getRecordFields(values: FormValues) {
  const barcode = parseBarcode(values.barcode);
  return {
    releaseId: values.match?.releaseId ?? null,
    masterId: values.match?.masterId ?? null,
    isPressingConfirmed: values.match !== null && values.isPressingConfirmed,
    artist: values.artist.trim(),
    title: values.title.trim(),
    label: values.label.trim() || null,
    catalogNo: values.catalogNo.trim() || null,
    year: Number(values.year) || null,
    format: values.format.trim() || null,
    country: values.country.trim() || null,
    barcode: barcode.status === 'valid' ? barcode.barcode : null,
    mediaCondition: values.mediaCondition.trim() || null,
    sleeveCondition: values.sleeveCondition.trim() || null,
    notes: values.notes.trim() || null,
  };
}

export type RecordFields = ReturnType<typeof getRecordFields>;

export function createValidationSchema({formatMessage}: IntlShape) {
  const createTextSchema = (name: keyof typeof RECORD_TEXT_LIMITS) => {
    const max = RECORD_TEXT_LIMITS[name];
    return string().trim().max(max, formatMessage(messages.tooLong, {max}));
  };
  const maxYear = Math.min(new Date().getFullYear() + 1, MAX_YEAR);
  return object({
    artist: createTextSchema('artist').required(
      formatMessage(messages.artistRequired),
    ),
    title: createTextSchema('title').required(
      formatMessage(messages.titleRequired),
    ),
    label: createTextSchema('label'),
    catalogNo: createTextSchema('catalogNo'),
    format: createTextSchema('format'),
    country: createTextSchema('country'),
    mediaCondition: createTextSchema('mediaCondition'),
    sleeveCondition: createTextSchema('sleeveCondition'),
    notes: createTextSchema('notes'),
    year: string()
      .trim()
      .test(
        'year',
        formatMessage(messages.invalidYear, {min: MIN_YEAR, max: maxYear}),
        text =>
          !text ||
          (/^\d{4}$/.test(text) &&
            Number(text) >= MIN_YEAR &&
            Number(text) <= maxYear),
      ),
    barcode: string()
      .trim()
      .test(
        'barcode',
        formatMessage(messages.invalidBarcode),
        text => !text || parseBarcode(text).status === 'valid',
      ),
  });
}
