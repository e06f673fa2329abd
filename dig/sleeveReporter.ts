import type {AlbumCandidate} from '../identification/types';
import type {Frame} from '../recognition/frame';
import {selectIsOnline} from '../store/connectivity';
import type {AppRuntime} from '../store/runtime';
import {findWantedCandidate, isCardOfAlbum, isSameAlbum} from './cards';
import type {DigSession, Result} from './digSession';
import type {DigStore} from './digStore';
import {playOutcomeHaptics} from './haptics';
import {identifyEmbedding} from './remoteNaming';
import type {Sighting, SightingTracker} from './sightings';
import type {MissCard, Reading} from './types';

/** A frame in mid-flip also misses, so one miss alone shows nothing. */
const MISS_COUNT_TO_SHOW = 2;
const PHOTO_MAX_SIDE = 1280;

function getMissCard({card}: Sighting): MissCard | null {
  return card?.kind === 'miss' ? card : null;
}

/** Candidates vary from frame to frame, so a card changes only for a clear gain. */
function isImprovement(
  candidates: AlbumCandidate[],
  card: MissCard,
  {rejectedCandidates}: Sighting,
): boolean {
  if (findWantedCandidate(candidates)) {
    return !findWantedCandidate(card.candidates);
  }
  const hasAsked = card.candidates.length + rejectedCandidates.length > 0;
  return candidates.length > 0 && !hasAsked;
}

/** Turns many readings of a sleeve into one buzz, one card and one journal entry. */
export class SleeveReporter {
  /** Has buzzed but failed to save. Later frames retry the save without a buzz. */
  private unsavedCandidate: AlbumCandidate | null = null;

  constructor(
    private readonly runtime: AppRuntime,
    private readonly store: DigStore,
    private readonly session: DigSession,
    private readonly sightings: SightingTracker,
  ) {}

  async reportReading(reading: Reading, frame: Frame | null): Promise<void> {
    const {method, evidence} = reading;
    const sighting = this.sightings.trackReading(reading);
    const identification = reading.identification.isOutcomeCertain
      ? reading.identification
      : (sighting.namingReply ?? reading.identification);
    sighting.namingReply = null;
    const candidates = identification.candidates.filter(candidate =>
      sighting.rejectedCandidates.every(
        other => !isSameAlbum(other, candidate),
      ),
    );

    const [leader] = identification.candidates;
    if (identification.isOutcomeCertain && candidates.includes(leader)) {
      // Among tied albums of one name, the one already on the card stays.
      const candidate =
        candidates.find(
          other =>
            other.score === leader.score && isCardOfAlbum(sighting.card, other),
        ) ?? leader;
      const alternatives = candidates.filter(other => other !== candidate);
      const result = {method, evidence, candidate, alternatives};
      await this.reportResult(sighting, result);
    } else if (sighting.card?.kind !== 'result') {
      await this.reportMiss(sighting, reading, candidates, frame);
    }
  }

  private async reportResult(
    sighting: Sighting,
    result: Result,
  ): Promise<void> {
    const {candidate} = result;
    const {reportedCard} = this.sightings;
    const missCard = getMissCard(sighting);
    if (missCard === null && isCardOfAlbum(reportedCard, candidate)) {
      this.sightings.reportCard(sighting, reportedCard);
      await this.session.refinePressing(reportedCard.sleeveId, result);
      return;
    }

    // The buzz precedes the write, so that a failure cannot hide a find.
    if (!(
      this.unsavedCandidate && isSameAlbum(this.unsavedCandidate, candidate)
    )) {
      playOutcomeHaptics(this.runtime.services.haptics, candidate.outcome);
    }
    try {
      const card = await this.session.saveResult(result, missCard);
      this.unsavedCandidate = null;
      this.sightings.reportCard(sighting, card);
      this.store.offerCard(card);
    } catch (error) {
      this.unsavedCandidate = candidate;
      this.sightings.reportedCard = null;
      this.store.offerCard(null);
      throw error;
    }
  }

  private async reportMiss(
    sighting: Sighting,
    {method, evidence}: Reading,
    candidates: AlbumCandidate[],
    frame: Frame | null,
  ): Promise<void> {
    let card = getMissCard(sighting);
    const isSteady =
      method === 'barcode' || sighting.frameCount >= MISS_COUNT_TO_SHOW;
    if (card === null && !isSteady && !findWantedCandidate(candidates)) {
      return;
    }
    if (card === null || isImprovement(candidates, card, sighting)) {
      const photo = card?.photo ?? (await frame?.encodeJpeg(PHOTO_MAX_SIDE));
      const miss = {method, evidence, candidates, photo};
      card = await this.session.saveMiss(miss, card);
    }
    if (card !== this.sightings.reportedCard) {
      this.sightings.reportCard(sighting, card);
      this.store.offerCard(card);
    }
    if (evidence.embedding !== undefined) {
      this.requestNaming(sighting, evidence.embedding);
    }
  }

  private requestNaming(sighting: Sighting, embedding: Float32Array): void {
    if (
      sighting.isNamingRequested ||
      !selectIsOnline(this.runtime.store.getState())
    ) {
      return;
    }
    sighting.isNamingRequested = true;
    identifyEmbedding(this.runtime, embedding).then(
      reply => {
        sighting.namingReply = reply.status === 'unknown' ? null : reply;
      },
      // On failure the card stays as it is: not identified.
      () => undefined,
    );
  }
}
