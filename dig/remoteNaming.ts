import {readData} from '../api/client';
import {createCoverGroups} from '../identification/coverGroups';
import {resolveAlbums} from '../identification/resolveAlbums';
import type {Identification} from '../identification/types';
import {COVER_MODEL_VERSION} from '../recognition/cover/model';
import type {MatchStatus} from '../recognition/match';
import type {ReleaseFields} from '../recognition/release';
import type {AppRuntime} from '../store/runtime';
import {getPremiumProof} from '../sync/entitlement';

const LOOK_CLOSER_TIMEOUT_MS = 45_000;

function resolveReply(
  runtime: AppRuntime,
  {
    status,
    candidates,
  }: {status: MatchStatus; candidates: (ReleaseFields & {score: number})[]},
): Promise<Identification> {
  return resolveAlbums(
    runtime,
    status === 'unknown'
      ? []
      : createCoverGroups(
          candidates.map(release => ({
            release,
            recordId: null,
            score: release.score,
          })),
        ),
  );
}

/** Sends the embedding, and nothing else, to the naming service. */
export async function identifyEmbedding(
  runtime: AppRuntime,
  embedding: Float32Array,
): Promise<Identification> {
  const body = {
    modelVersion: COVER_MODEL_VERSION,
    embedding: Array.from(embedding),
  };
  return resolveReply(
    runtime,
    await readData(runtime.api.anonymous.POST('/identify', {body})),
  );
}

/** The only call that sends a photo. */
export async function identifyPhoto(
  runtime: AppRuntime,
  photo: Uint8Array,
): Promise<Identification> {
  const proof = await getPremiumProof(runtime);
  if (proof === null) {
    throw new Error('Look closer requires a verified Premium proof');
  }
  const reply = await readData(
    runtime.api.anonymous.POST('/look-closer', {
      params: {header: {'x-premium-proof': proof}},
      body: photo,
      bodySerializer: body => body,
      headers: {'content-type': 'image/jpeg'},
      timeoutMs: LOOK_CLOSER_TIMEOUT_MS,
    }),
  );
  return resolveReply(runtime, reply);
}
