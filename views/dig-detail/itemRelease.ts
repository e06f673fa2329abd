import type {DigItem} from '../../database/schema/digs';
import type {ReleaseFields} from '../../recognition/release';

/** A dig item keeps the album's name and ids, not the pressing's details. */
export function getItemRelease(item: DigItem): ReleaseFields {
  return {...item, label: null, catalogNo: null, format: null, country: null};
}
