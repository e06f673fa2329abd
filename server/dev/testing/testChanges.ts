import {randomUUID} from 'node:crypto';
import type {RecordChange, RecordFields} from '../../src/sync/changeSchema';

export function createRecordChange(
  fields: Partial<RecordFields> = {},
  {id = randomUUID() as string, updatedAt = 1000} = {},
): RecordChange {
  return {
    table: 'records',
    id,
    updatedAt,
    fields: {
      createdAt: 1000,
      releaseId: null,
      masterId: null,
      artist: 'Nick Drake',
      title: 'Pink Moon',
      label: null,
      catalogNo: null,
      barcode: null,
      year: null,
      format: null,
      country: null,
      status: 'owned',
      source: 'manual',
      confidence: 1,
      manuallyCorrected: false,
      isPressingConfirmed: false,
      notes: null,
      rating: null,
      mediaCondition: null,
      sleeveCondition: null,
      collectionFolder: null,
      importKey: null,
      ...fields,
    },
  };
}
