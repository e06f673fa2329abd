import type {Queries} from '../../database/database';
import {getActiveDig, getDigSummary} from '../../database/digs';
import {listRecords} from '../../database/recordsList';

export async function loadDigHome(queries: Queries) {
  const dig = await getActiveDig(queries);
  const latestWanted = await listRecords(queries, {
    status: 'wanted',
    sort: 'recent',
    offset: 0,
    limit: 1,
  });
  return {
    activeDig: dig && {dig, summary: await getDigSummary(queries, dig.id)},
    latestWanted: latestWanted.at(0),
  };
}
