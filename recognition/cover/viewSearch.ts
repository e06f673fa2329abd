import type {Quadrilateral} from '../frame';
import type {CoverSource} from './coverIndex';
import {averageEmbeddings, getEmbeddingSimilarity} from './embedding';
import {insetSides, shiftCorners} from './geometry';
import {
  MATCH_MARGIN,
  matchEmbedding,
  type EmbeddingMatch,
} from './matchEmbedding';
import {embedView, type CoverModel, type ScaledFrame} from './views';

interface View {
  embedding: Float32Array;
  /** In frame pixels, starting at the top left of the art. */
  quadrilateral: Quadrilateral;
  /** Quarter turns clockwise from upright. */
  turnCount: number;
}

export interface ViewMatch extends View, EmbeddingMatch {}

/** A view with 0.07 more margin than another weighs twice as much. */
const WEIGHT_PER_MARGIN = 10;
/** A narrower match may be a chance one that a later view would beat. */
const DECISIVE_MARGIN = 0.22;
const HALF_TURN_COUNT = 2;
/** Added to the match margin for each sign that a match may be a chance one. */
const MARGIN_PENALTY = 0.03;
/** A view this similar to its own half turn has little structure. */
const MIN_SYMMETRIC_SIMILARITY = 0.25;

function findBestMatch(matches: readonly ViewMatch[]): ViewMatch {
  return matches.reduce((best, match) =>
    match.margin > best.margin ? match : best,
  );
}

/** Matches views of one frame against the indexes, and remembers each result. */
export class ViewSearch {
  readonly matches: ViewMatch[] = [];

  constructor(
    private readonly model: CoverModel,
    private readonly sources: readonly CoverSource[],
    private readonly scaledFrame: ScaledFrame,
  ) {}

  getBestMatch(): ViewMatch {
    return findBestMatch(this.matches);
  }

  /** Tries each upright outline at each turn count, until it is settled. */
  async tryOutlines(
    outlines: readonly Quadrilateral[],
    turnCounts: readonly number[],
  ): Promise<void> {
    for (const outline of outlines) {
      for (const turnCount of turnCounts) {
        if (this.isSettled()) {
          return;
        }
        const quadrilateral = shiftCorners(outline, turnCount);
        const embedding = await embedView(
          this.model,
          this.scaledFrame,
          quadrilateral,
        );
        await this.tryEmbedding({embedding, quadrilateral, turnCount});
      }
    }
  }

  /** Moves each side of a view in and out, keeping the moves that raise its margin. */
  async refineView(
    start: ViewMatch,
    stepShares: readonly number[],
  ): Promise<void> {
    let best = start;
    for (const step of stepShares) {
      for (let side = 0; side < 4; side++) {
        const outline = shiftCorners(best.quadrilateral, 4 - best.turnCount);
        const moves = [step, -step].map(inset =>
          insetSides(
            outline,
            [0, 1, 2, 3].map(index => (index === side ? inset : 0)),
          ),
        );
        const firstIndex = this.matches.length;
        await this.tryOutlines(moves, [best.turnCount]);
        best = findBestMatch([best, ...this.matches.slice(firstIndex)]);
      }
    }
  }

  /** Each view is misaligned in its own way, so their mean is often truer. */
  async tryMeanView(): Promise<void> {
    if (this.isSettled()) {
      return;
    }
    const {quadrilateral, turnCount} = this.getBestMatch();
    const views = this.matches.filter(match => match.turnCount === turnCount);
    const embedding = averageEmbeddings(
      views.map(view => view.embedding),
      views.map(view => Math.exp(WEIGHT_PER_MARGIN * view.margin)),
    );
    await this.tryEmbedding({embedding, quadrilateral, turnCount});
  }

  /** True once a view is decisive, or has shown the indexes to be empty. */
  private isSettled(): boolean {
    return this.matches.some(
      ({margin, candidates}) =>
        margin >= DECISIVE_MARGIN || candidates.length === 0,
    );
  }

  /**
   * Plain art, one line of text or a disc resembles many covers, and also itself
   * after a half turn. An upside-down view is rarely the right one.
   */
  private async getMatchMargin(view: View): Promise<number> {
    const turnedEmbedding = await embedView(
      this.model,
      this.scaledFrame,
      shiftCorners(view.quadrilateral, HALF_TURN_COUNT),
    );
    const isSymmetric =
      getEmbeddingSimilarity(view.embedding, turnedEmbedding) >=
      MIN_SYMMETRIC_SIMILARITY;
    const isUpsideDown = view.turnCount === HALF_TURN_COUNT;
    return (
      MATCH_MARGIN +
      (isSymmetric ? MARGIN_PENALTY : 0) +
      (isUpsideDown ? MARGIN_PENALTY : 0)
    );
  }

  private async tryEmbedding(view: View): Promise<void> {
    let match = await matchEmbedding(this.sources, view.embedding);
    const isNarrow =
      match.margin >= MATCH_MARGIN &&
      match.margin < MATCH_MARGIN + 2 * MARGIN_PENALTY;
    if (isNarrow) {
      const matchMargin = await this.getMatchMargin(view);
      if (match.margin < matchMargin) {
        match = await matchEmbedding(this.sources, view.embedding, matchMargin);
      }
    }
    this.matches.push({...view, ...match});
  }
}
