import {findMaxBy} from './statistics';
import {getSimilarity, getTrigrams} from './textSimilarity';
import {
  findTrackIndex,
  getNormalizedTexts,
  type Observation,
  type Segment,
  type Track,
} from './track';
import type {TrackIndex} from './trackIndex';

/** An observation and a track whose texts are similar. */
interface Anchor {
  observation: Observation;
  track: Track;
  /** From 0 at `MIN_SIMILARITY` to 1 for equal texts. */
  weight: number;
}

/** Where a frame lies on a segment. */
export interface Alignment {
  segment: Segment;
  /** At least one, left to right. */
  anchors: Anchor[];
  score: number;
}

const MIN_SIMILARITY = 0.5;
const MAX_ANCHORS_PER_OBSERVATION = 4;
// The distance between two anchors may differ between frame and segment by
// part of a text height plus part of the distance (the camera moved closer).
const SPACING_TOLERANCE_IN_THICKNESSES = 0.6;
const SCALE_TOLERANCE = 0.25;
const MAX_SPACING_PENALTY = 0.5;
const CONCLUSIVE_SCORE = 1.8;
const MIN_SCORE_PER_OVERLAPPING_SPINE = 0.55;

function getAnchorOffset({track, observation}: Anchor): number {
  return track.position - observation.x;
}

function findAnchors(
  observations: readonly Observation[],
  index: TrackIndex,
): Anchor[] {
  const trigramsByTrack = new Map<Track, Set<string>[]>();
  return observations.flatMap(observation => {
    const texts = getNormalizedTexts(observation.texts);
    const observedTrigrams = texts.map(getTrigrams);
    return [...index.findTracks(texts)]
      .map(track => {
        const trackTrigrams =
          trigramsByTrack.get(track) ?? track.normalizedTexts.map(getTrigrams);
        trigramsByTrack.set(track, trackTrigrams);
        const similarity = Math.max(
          ...observedTrigrams.flatMap(observed =>
            trackTrigrams.map(known => getSimilarity(observed, known)),
          ),
        );
        const weight = (similarity - MIN_SIMILARITY) / (1 - MIN_SIMILARITY);
        return {observation, track, weight};
      })
      .filter(anchor => anchor.weight > 0)
      .sort((a, b) => b.weight - a.weight)
      .slice(0, MAX_ANCHORS_PER_OBSERVATION);
  });
}

/** Returns Infinity if `right` cannot follow `left` on one shelf. */
function getSpacingPenalty(left: Anchor, right: Anchor): number {
  const distance = right.observation.x - left.observation.x;
  if (distance <= 0 || right.track.position <= left.track.position) {
    return Infinity;
  }
  const error =
    Math.abs(getAnchorOffset(right) - getAnchorOffset(left)) /
    (SPACING_TOLERANCE_IN_THICKNESSES * right.observation.thickness +
      SCALE_TOLERANCE * distance);
  return error > 1 ? Infinity : MAX_SPACING_PENALTY * error;
}

interface Chain {
  anchor: Anchor;
  previous: Chain | null;
  score: number;
}

/**
 * Selects the heaviest chain of anchors whose order and spacing agree. Spacing
 * is what separates two copies of a record, or two albums by one artist.
 */
function alignSegment(segment: Segment, anchors: Anchor[]): Alignment {
  const chains: Chain[] = [];
  for (const anchor of anchors) {
    const chain: Chain = {anchor, previous: null, score: anchor.weight};
    for (const previous of chains) {
      const score =
        previous.score +
        anchor.weight -
        getSpacingPenalty(previous.anchor, anchor);
      if (score > chain.score) {
        chain.previous = previous;
        chain.score = score;
      }
    }
    chains.push(chain);
  }
  const bestChain = findMaxBy(chains, chain => chain.score) ?? null;
  const selectedAnchors: Anchor[] = [];
  for (let chain = bestChain; chain; chain = chain.previous) {
    selectedAnchors.unshift(chain.anchor);
  }
  return {segment, anchors: selectedAnchors, score: bestChain?.score ?? 0};
}

/** Returns the segment position of frame column `x`, minus `x`. */
export function getOffsetAt({anchors}: Alignment, x: number): number {
  const rightIndex = anchors.findIndex(anchor => anchor.observation.x >= x);
  if (rightIndex <= 0) {
    return getAnchorOffset(anchors[rightIndex === 0 ? 0 : anchors.length - 1]);
  }
  const left = anchors[rightIndex - 1];
  const right = anchors[rightIndex];
  const fraction =
    (x - left.observation.x) / (right.observation.x - left.observation.x);
  return (
    (1 - fraction) * getAnchorOffset(left) + fraction * getAnchorOffset(right)
  );
}

/**
 * True if the anchors are many, or account for most of the spines that the
 * frame would share with the segment. A second copy elsewhere does neither.
 */
export function isConclusive(
  alignment: Alignment,
  observations: readonly Observation[],
): boolean {
  const getTrackIndex = (x: number) =>
    findTrackIndex(alignment.segment, x + getOffsetAt(alignment, x));
  const first = observations[0];
  const last = observations[observations.length - 1];
  const overlapCount = Math.min(
    observations.length,
    getTrackIndex(last.x + last.thickness) -
      getTrackIndex(first.x - first.thickness),
  );
  return (
    alignment.score >=
    Math.min(CONCLUSIVE_SCORE, MIN_SCORE_PER_OVERLAPPING_SPINE * overlapCount)
  );
}

/** Aligns `observations`, sorted by x, with each segment. Best first. */
export function findAlignments(
  observations: readonly Observation[],
  index: TrackIndex,
): Alignment[] {
  const anchors = findAnchors(observations, index);
  return [...new Set(anchors.map(anchor => anchor.track.segment))]
    .map(segment =>
      alignSegment(
        segment,
        anchors.filter(anchor => anchor.track.segment === segment),
      ),
    )
    .sort((a, b) => b.score - a.score);
}
