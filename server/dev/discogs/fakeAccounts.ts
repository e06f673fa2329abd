import {createHash} from 'node:crypto';

/** A list row, which reads show from `visibleAt` until `hiddenAt`. */
export interface FakeRow {
  instanceId: number;
  releaseId: number;
  visibleAt: number;
  hiddenAt?: number;
}

export interface FakeAccount {
  id: number;
  username: string;
  /** The access tokens that have not been revoked. */
  tokens: string[];
  collection: FakeRow[];
  wantlist: FakeRow[];
}

export function addRow(rows: FakeRow[], releaseId: number, lagMs = 0): FakeRow {
  const row = {
    instanceId: (rows.at(-1)?.instanceId ?? 2_200_000_000) + 1,
    releaseId,
    visibleAt: Date.now() + lagMs,
  };
  rows.push(row);
  return row;
}

/** Returns false if the list did not hold the release. */
export function removeRows(rows: FakeRow[], releaseId: number, lagMs = 0) {
  const liveRows = rows.filter(
    row => row.releaseId === releaseId && row.hiddenAt === undefined,
  );
  liveRows.forEach(row => (row.hiddenAt = Date.now() + lagMs));
  return liveRows.length > 0;
}

/** The list as reads show it, lagging behind writes. */
export function getVisibleRows(rows: FakeRow[]): FakeRow[] {
  const now = Date.now();
  return rows.filter(
    ({visibleAt, hiddenAt = Infinity}) => visibleAt <= now && now < hiddenAt,
  );
}

/** The list after every write so far. */
export function getReleaseIds(rows: FakeRow[]): number[] {
  return rows.flatMap(row => (row.hiddenAt === undefined ? row.releaseId : []));
}

export function createFakeAccount(
  username: string,
  releaseIds: {collection?: number[]; wantlist?: number[]} = {},
): FakeAccount {
  const account: FakeAccount = {
    id: createHash('sha256').update(username).digest().readUInt32BE(),
    username,
    tokens: [],
    collection: [],
    wantlist: [],
  };
  releaseIds.collection?.forEach(id => addRow(account.collection, id));
  releaseIds.wantlist?.forEach(id => addRow(account.wantlist, id));
  return account;
}
