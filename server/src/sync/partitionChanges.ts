import {Compile, type Validator} from 'typebox/compile';
import {CHANGE_SCHEMAS, type Change} from './changeSchema';

const VALIDATORS_BY_TABLE = new Map<unknown, Validator>(
  CHANGE_SCHEMAS.map(schema => [
    schema.properties.table.const,
    Compile(schema) as Validator,
  ]),
);

interface Rejection {
  index: number;
  message: string;
}

function getValidationMessage(value: unknown): string | null {
  const validator = VALIDATORS_BY_TABLE.get((value as Change | null)?.table);
  if (validator === undefined) {
    return `/table must be one of ${[...VALIDATORS_BY_TABLE.keys()].join(', ')}`;
  }
  if (validator.Check(value)) {
    return null;
  }
  const [{instancePath, message}] = validator.Errors(value);
  return `${instancePath} ${message}`.trim();
}

/** Validates each change alone, so that an invalid one blocks no other. */
export function partitionChanges(values: readonly unknown[]) {
  const changesByRow = new Map<string, Change>();
  const rejected: Rejection[] = [];
  values.forEach((value, index) => {
    const message = getValidationMessage(value);
    if (message !== null) {
      rejected.push({index, message});
      return;
    }
    const change = value as Change;
    const rowKey = `${change.table} ${change.id}`;
    if (changesByRow.has(rowKey)) {
      rejected.push({index, message: '/id must be unique within a push'});
    } else {
      changesByRow.set(rowKey, change);
    }
  });
  return {changes: [...changesByRow.values()], rejected};
}
