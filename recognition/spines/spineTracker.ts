import {
  findAlignments,
  getOffsetAt,
  isConclusive,
  type Alignment,
} from './alignment';
import {
  findTrackAt,
  insertTrack,
  mergeSegments,
  updateTrack,
  type Observation,
  type Segment,
  type Track,
} from './track';
import {TrackIndex} from './trackIndex';

export interface TrackedObservation<Item extends Observation> {
  observation: Item;
  track: Track;
}

export interface TrackerUpdate<Item extends Observation> {
  /** At most one for each track, left to right. */
  tracked: TrackedObservation<Item>[];
  /** Tracks that turned out to be a spine that another track already has. */
  removedTrackIds: number[];
  /** How far the camera moved right according to the text, in pixels. */
  shift: number | null;
}

/** The position of the frame's left edge on a segment. */
interface CameraPosition {
  segment: Segment;
  offset: number;
}

/** In text heights: how far weak anchors may be from the motion estimate. */
const MAX_MOTION_ERROR = 1.5;

/**
 * Gives each physical spine one track. Text locates a frame on the shelf, and
 * position then identifies each spine, including those read badly.
 */
export class SpineTracker {
  private readonly index = new TrackIndex();
  private camera: CameraPosition | null = null;
  private previousCamera: CameraPosition | null = null;
  private nextTrackId = 0;

  /** Call for every frame. `shift` is in pixels, or null if it is unknown. */
  moveCamera(shift: number | null): void {
    this.previousCamera = this.camera;
    this.camera =
      this.camera && shift !== null
        ? {segment: this.camera.segment, offset: this.camera.offset + shift}
        : null;
  }

  /** `observations` are the spines of the current frame, sorted by x. */
  update<Item extends Observation>(
    observations: readonly Item[],
  ): TrackerUpdate<Item> {
    if (observations.length === 0) {
      return {tracked: [], removedTrackIds: [], shift: null};
    }
    let alignments = this.findAcceptedAlignments(observations);
    const removedTrackIds = this.joinSegments(alignments);
    if (alignments.length > 1) {
      alignments = this.findAcceptedAlignments(observations);
    }
    const alignment = alignments.at(0);
    const middleX = observations[observations.length >> 1].x;
    const camera = alignment
      ? {segment: alignment.segment, offset: getOffsetAt(alignment, middleX)}
      : (this.camera ?? {segment: {tracks: []}, offset: 0});
    this.camera = camera;
    return {
      tracked: this.assignTracks(observations, camera, alignment),
      removedTrackIds,
      shift:
        alignment && this.previousCamera?.segment === camera.segment
          ? camera.offset - this.previousCamera.offset
          : null,
    };
  }

  private findAcceptedAlignments(
    observations: readonly Observation[],
  ): Alignment[] {
    // The index still holds removed tracks, whose segment is empty.
    return findAlignments(observations, this.index).filter(
      alignment =>
        alignment.segment.tracks.length > 0 &&
        (this.agreesWithMotion(alignment) ||
          isConclusive(alignment, observations)),
    );
  }

  private agreesWithMotion(alignment: Alignment): boolean {
    const {x, thickness} = alignment.anchors[0].observation;
    return (
      this.camera?.segment === alignment.segment &&
      Math.abs(getOffsetAt(alignment, x) - this.camera.offset) <
        MAX_MOTION_ERROR * thickness
    );
  }

  /**
   * A frame that lies on several segments bridges the gap that a fast movement
   * left between them. Returns the ids of the tracks that this made redundant.
   */
  private joinSegments([target, ...sources]: Alignment[]): number[] {
    return sources.flatMap(source => {
      const {x} = source.anchors[0].observation;
      const shift = getOffsetAt(target, x) - getOffsetAt(source, x);
      return mergeSegments(target.segment, source.segment, shift).map(
        track => track.id,
      );
    });
  }

  private assignTracks<Item extends Observation>(
    observations: readonly Item[],
    camera: CameraPosition,
    alignment: Alignment | undefined,
  ): TrackedObservation<Item>[] {
    const anchoredTracks = new Map(
      alignment?.anchors.map(anchor => [anchor.observation, anchor.track]),
    );
    const assignedTracks = new Set(anchoredTracks.values());
    return observations.flatMap(observation => {
      let track = anchoredTracks.get(observation);
      if (!track) {
        const {x, thickness} = observation;
        const position =
          x + (alignment ? getOffsetAt(alignment, x) : camera.offset);
        track =
          findTrackAt(camera.segment, position, thickness) ??
          this.createTrack(camera.segment, position, thickness);
        if (assignedTracks.has(track)) {
          // A piece of a spine that grouping left separate.
          return [];
        }
        assignedTracks.add(track);
      }
      if (updateTrack(track, observation)) {
        this.index.add(track);
      }
      return {observation, track};
    });
  }

  private createTrack(
    segment: Segment,
    position: number,
    thickness: number,
  ): Track {
    const track: Track = {
      id: this.nextTrackId++,
      segment,
      position,
      thickness,
      readings: {down: [], up: []},
      texts: {down: '', up: ''},
      normalizedTexts: [],
    };
    insertTrack(track);
    return track;
  }
}
