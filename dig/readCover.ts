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
import type {Sighting} from './sightings';
import type {Reading} from './types';

/** The frames of an unidentified sleeve, from 0, that get the slow search. */
const THOROUGH_FRAME_INDEXES = [1, 4];
/** This many frames of an unidentified sleeve all have their text read. */
const TEXT_FRAME_COUNT = 5;
/** Otherwise one frame in this many does: glare passes, and a series can share its art. */
const TEXT_FRAME_INTERVAL = 3;

export function matchFrameCover(
  {catalog, database, services}: AppRuntime,
  frame: Frame,
  options = {isThorough: false},
): Promise<CoverMatch> {
  return matchCover(
    {
      catalog,
      embedder: services.coverEmbedder,
      imageProcessor: services.coverImageProcessor,
      personalCovers: createPersonalCoverSource(database),
    },
    frame,
    options,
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
 * Adds the slow search and the printed text to `quickMatch` where they are due.
 * Corrections are not consulted: albums of one name print the same text.
 */
export async function readCover(
  runtime: AppRuntime,
  frame: Frame,
  quickMatch: CoverMatch,
  sighting: Sighting | undefined,
): Promise<Reading> {
  const frameIndex = sighting?.frameCount ?? 0;
  const isIdentified = sighting?.card?.kind === 'result';
  const isThoroughDue =
    !isIdentified && THOROUGH_FRAME_INDEXES.includes(frameIndex);
  const isTextDue =
    (!isIdentified && frameIndex < TEXT_FRAME_COUNT) ||
    frameIndex % TEXT_FRAME_INTERVAL === 0;

  const {status, candidates, quadrilateral, embedding} =
    quickMatch.status !== 'matched' && isThoroughDue
      ? await matchFrameCover(runtime, frame, {isThorough: true})
      : quickMatch;
  let groups = createCoverGroups(status === 'unknown' ? [] : candidates);
  if (status !== 'matched' && isTextDue && quadrilateral !== null) {
    const region = getTextRegion(quadrilateral, frame);
    const lines = await frame.recognizeText({region});
    groups = combineCoverAndText(
      groups,
      await matchAlbumGroups(runtime, {kind: 'sleeve', lines}),
    );
  }
  return {
    method: 'cover',
    evidence: {embedding},
    // The slow search may turn the sleeve; later frames see it unturned.
    otherViews: [{embedding: quickMatch.embedding}],
    identification: await resolveAlbums(runtime, groups),
  };
}
