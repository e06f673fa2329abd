import type {SqlConnection} from '../../recognition/sql';
import {executeAll} from './sqlBatch';

/**
 * Fills `staging.priorities`, whose rowid is the order in which releases are
 * kept. A pressing is essential when it is its album's first, or the first
 * with one of the album's barcodes or catalogue numbers.
 *
 * Essential pressings come first, album by album: LPs before other formats,
 * then the albums that stand for the most pressings per row kept. The other
 * pressings follow, so that the most reissued albums are thinned first.
 */
export async function rankReleases(connection: SqlConnection): Promise<void> {
  await executeAll(connection, [
    'create table staging.essential_releases (id integer primary key)',
    `insert into essential_releases
      select min(id) from dump_releases group by album_id, name_key
      union
      select min(dump_releases.id) from dump_releases, json_each(identifiers)
      group by album_id, value`,
    `create table staging.priorities as
      select id, album_id, is_essential from (
        select id, album_id, is_essential,
          max(is_lp) over album as is_lp,
          count(*) over album as release_count,
          sum(is_essential) over album as essential_count,
          row_number() over (partition by album_id, is_essential order by id)
            as ordinal
        from (
          select id, album_id, is_lp, id in essential_releases as is_essential
          from dump_releases
        )
        window album as (partition by album_id)
      )
      order by is_essential desc, iif(is_essential, 0, ordinal), is_lp desc,
        1.0 * release_count / essential_count desc, essential_count, album_id`,
  ]);
}

/** Keeps at most `releaseCount` staged releases, and no part of an album. */
export async function keepReleases(
  connection: SqlConnection,
  releaseCount: number,
): Promise<void> {
  await connection.execute(
    `delete from dump_releases
    where id in (select id from priorities where rowid > ?)
      or album_id = (
        select album_id from priorities where rowid = ? and is_essential
      )`,
    [releaseCount, releaseCount + 1],
  );
}
