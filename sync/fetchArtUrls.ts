import {readData} from '../api/client';
import {saveArtUrls} from '../database/releaseMedia';
import type {AppRuntime} from '../store/runtime';

/** Asks the server for art URLs and stores those that it could provide. */
export async function fetchArtUrls(
  {api, database}: AppRuntime,
  body: {releaseIds: number[]; isBackground: boolean},
) {
  const reply = await readData(api.anonymous.POST('/records/art', {body}));
  await database.write(transaction => saveArtUrls(transaction, reply.results));
  return reply;
}
