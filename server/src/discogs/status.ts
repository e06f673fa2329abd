import {Type, type Static} from 'typebox';
import {createNullable, NullableInteger} from '../commonSchemas';
import type {Queries} from '../database/database';
import {findConnection} from './connections';
import {getListReads} from './listReads';
import {getWantlistQueue} from './wantlistQueue';

const ReleaseIds = Type.Array(Type.Integer());

export const StatusReply = Type.Object({
  connection: createNullable(
    Type.Object({
      username: Type.String(),
      isRevoked: Type.Boolean(),
      delay: createNullable(Type.Enum(['rateLimited', 'unavailable'])),
      importedAt: NullableInteger,
      wantlist: Type.Object({
        isReading: Type.Boolean(),
        readAt: NullableInteger,
        revision: Type.Integer({
          description: 'Changes when there are new records to pull',
        }),
        pendingReleaseIds: ReleaseIds,
        refusedReleaseIds: ReleaseIds,
      }),
      collectionImport: createNullable(
        Type.Object({
          id: Type.String(),
          isFinished: Type.Boolean(),
          readCount: Type.Integer(),
          totalCount: NullableInteger,
        }),
      ),
    }),
  ),
});

export async function getStatus(
  queries: Queries,
  accountId: string,
): Promise<Static<typeof StatusReply>> {
  // Read before the connection: a finished read then implies its revision.
  const {wantlist, collection} = await getListReads(queries, accountId);
  const connection = await findConnection(queries, accountId);
  if (connection === undefined) {
    return {connection: null};
  }
  const queue = await getWantlistQueue(queries, accountId);
  return {
    connection: {
      username: connection.username,
      isRevoked: connection.isRevoked,
      delay: connection.delay,
      importedAt: connection.importedAt,
      wantlist: {
        isReading: wantlist?.finishedAt === null,
        readAt: connection.wantlistReadAt,
        revision: connection.wantlistRevision,
        pendingReleaseIds: queue.changes.map(({releaseId}) => releaseId),
        refusedReleaseIds: queue.refusedReleaseIds,
      },
      collectionImport: collection
        ? {
            id: collection.id,
            isFinished: collection.finishedAt !== null,
            readCount: collection.readCount,
            totalCount: collection.totalCount,
          }
        : null,
    },
  };
}
