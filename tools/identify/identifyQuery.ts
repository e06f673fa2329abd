import path from 'node:path';
import {object, string} from 'yup';
import {parseBarcode} from '../../recognition/barcode';
import type {Catalog} from '../../recognition/catalog/catalog';
import type {CoverEmbedder} from '../../recognition/cover/embedder';
import {inlineCoverImageProcessor} from '../../recognition/cover/imageProcessor';
import {matchCover} from '../../recognition/cover/matchCover';
import type {MatchStatus} from '../../recognition/match';
import {matchText, type TextKind} from '../../recognition/text/matchText';
import {loadImageFrame} from '../node/imageFrame';

export interface IdentifyContext {
  catalog: Catalog;
  /** Cover files are relative to this directory. */
  queryDirectory: string;
  getEmbedder(): Promise<CoverEmbedder>;
}

export interface IdentifyResult {
  status: MatchStatus | 'invalid';
  candidates: {releaseId: number | null; score: number}[];
}

const INVALID_RESULT: IdentifyResult = {status: 'invalid', candidates: []};

const textQuerySchema = object({
  kind: string()
    .oneOf(['typed', 'spine', 'label', 'sleeve', 'barcode'])
    .required(),
  text: string().defined(),
}).strict();

const coverQuerySchema = object({
  kind: string().oneOf(['cover']).required(),
  file: string().required(),
}).strict();

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

async function identifyText(catalog: Catalog, kind: TextKind, text: string) {
  const {status, candidates} = await matchText(catalog, {kind, text});
  return {
    status,
    candidates: candidates.map(({catalogNoReleaseIds, releases, score}) => ({
      releaseId: catalogNoReleaseIds[0] ?? releases[0].releaseId,
      score,
    })),
  };
}

async function identifyBarcode(
  catalog: Catalog,
  text: string,
): Promise<IdentifyResult> {
  const parsed = parseBarcode(text);
  if (parsed.status !== 'valid') {
    return INVALID_RESULT;
  }
  const releases = await catalog.findByBarcode(parsed.barcode);
  return {
    status: releases.length > 0 ? 'matched' : 'unknown',
    candidates: releases.map(({releaseId}) => ({releaseId, score: 1})),
  };
}

async function identifyCover(
  {catalog, queryDirectory, getEmbedder}: IdentifyContext,
  file: string,
): Promise<IdentifyResult> {
  const frame = await loadImageFrame(path.resolve(queryDirectory, file)).catch(
    () => null,
  );
  if (frame === null) {
    return INVALID_RESULT;
  }
  const embedder = await getEmbedder();
  const {status, candidates} = await matchCover(
    {catalog, embedder, imageProcessor: inlineCoverImageProcessor},
    frame,
  );
  return {
    status,
    candidates: candidates.map(({release, score}) => ({
      releaseId: release.releaseId,
      score,
    })),
  };
}

/** Answers one line of a queries file. A malformed line is `invalid`. */
export async function identifyQuery(
  context: IdentifyContext,
  line: string,
): Promise<IdentifyResult> {
  const query = parseJson(line);
  if (textQuerySchema.isValidSync(query)) {
    return query.kind === 'barcode'
      ? identifyBarcode(context.catalog, query.text)
      : identifyText(context.catalog, query.kind, query.text);
  }
  return coverQuerySchema.isValidSync(query)
    ? identifyCover(context, query.file)
    : INVALID_RESULT;
}
