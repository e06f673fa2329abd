import {and, desc, eq, isNull} from 'drizzle-orm';
import type {Queries} from '../../database/database';
import {getActiveDig, getDigSummary} from '../../database/digs';
import {records} from '../../database/schema/records';

export async function loadDigHome(queries: Queries) {
  const dig = await getActiveDig(queries);
  const latestWanted = await queries
    .select()
    .from(records)
    .where(and(eq(records.status, 'wanted'), isNull(records.deletedAt)))
    .orderBy(desc(records.createdAt))
    .limit(1);
  return {
    activeDig: dig && {dig, summary: await getDigSummary(queries, dig.id)},
    latestWanted: latestWanted.at(0),
  };
}
