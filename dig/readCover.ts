import {createPersonalCoverSource} from '../database/personalCovers';
import {
  combineCoverAndText,
  createCoverGroups,
} from '../identification/coverGroups';
import {matchAlbumGroups} from '../identification/identifyText';
import {resolveAlbums} from '../identification/resolveAlbums';
import {matchCover, type CoverMatch} from '../recognition/cover/matchCover';
import type {Frame, Quadrilateral, Rectangle} from '../recognition/frame';
import type {AppRuntime} from '../store/runtime';
import type {Reading} from './types';

export function matchFrameCover(
  {catalog, database, services}: AppRuntime,
  frame: Frame,
): Promise<CoverMatch> {
  return matchCover(
    {
      catalog,
      embedder: services.coverEmbedder,
      imageProcessor: services.coverImageProcessor,
      personalCovers: createPersonalCoverSource(database),
    },
    frame,
  );
}

/** The sleeve's bounding box, which leaves out the text of its neighbours. */
function getTextRegion(corners: Quadrilateral, frame: Frame): Rectangle {
  const xs = corners.map(corner => corner.x);
  const ys = corners.map(corner => corner.y);
  const x = Math.max(0, Math.floor(Math.min(...xs)));
  const y = Math.max(0, Math.floor(Math.min(...ys)));
  return {
    x,
    y,
    width: Math.min(frame.width, Math.ceil(Math.max(...xs))) - x,
    height: Math.min(frame.height, Math.ceil(Math.max(...ys))) - y,
  };
}

/**
 * Adds the sleeve's printed text when `textFrame` is given. Corrections are not
 * consulted: albums of one name print the same text on different sleeves.
 */
export async function readCover(
  runtime: AppRuntime,
  match: CoverMatch,
  textFrame: Frame | null,
): Promise<Reading> {
  let groups = createCoverGroups(
    match.status === 'unknown' ? [] : match.candidates,
  );
  if (textFrame !== null && match.quadrilateral !== null) {
    const region = getTextRegion(match.quadrilateral, textFrame);
    const lines = await textFrame.recognizeText({region});
    groups = combineCoverAndText(
      groups,
      await matchAlbumGroups(runtime, {kind: 'sleeve', lines}),
    );
  }
  return {
    method: 'cover',
    evidence: {embedding: match.embedding},
    identification: await resolveAlbums(runtime, groups),
  };
}
