/** The descriptive fields shared by catalog releases and the user's records. */
export interface ReleaseFields {
  /** Null for a record typed by hand. */
  releaseId: number | null;
  masterId: number | null;
  artist: string;
  title: string;
  label: string | null;
  catalogNo: string | null;
  year: number | null;
  format: string | null;
  country: string | null;
}

export interface CatalogRelease extends ReleaseFields {
  releaseId: number;
  /** Normalized by `parseBarcode`. */
  barcodes: string[];
}

export function pickReleaseFields(source: ReleaseFields): ReleaseFields {
  return {
    releaseId: source.releaseId,
    masterId: source.masterId,
    artist: source.artist,
    title: source.title,
    label: source.label,
    catalogNo: source.catalogNo,
    year: source.year,
    format: source.format,
    country: source.country,
  };
}

/** An album is one master, or one release that has no master. */
export function getAlbumKey(
  release: Pick<ReleaseFields, 'releaseId' | 'masterId' | 'artist' | 'title'>,
): string {
  if (release.masterId !== null) {
    return `master:${release.masterId}`;
  }
  if (release.releaseId !== null) {
    return `release:${release.releaseId}`;
  }
  return `name:${release.artist}\n${release.title}`;
}
