import type {ReleaseFields} from '../../recognition/release';

type LinkedRelease = Pick<ReleaseFields, 'releaseId' | 'artist' | 'title'>;

function getSearchTerm({artist, title}: LinkedRelease): string {
  // "Various" is how Discogs credits a compilation; no service knows the name.
  return encodeURIComponent(
    artist === 'Various' ? title : `${artist} ${title}`,
  );
}

export function getDiscogsUrl(release: LinkedRelease): string {
  return release.releaseId === null
    ? `https://www.discogs.com/search/?q=${getSearchTerm(release)}&type=all`
    : `https://www.discogs.com/release/${release.releaseId}`;
}

/** Spotify and Tidal give album ids only with a key, so those open a search. */
export function getServiceLinks(
  release: LinkedRelease,
  appleMusicUrl: string | null,
) {
  const term = getSearchTerm(release);
  return [
    {service: 'Spotify', url: `https://open.spotify.com/search/${term}`},
    {
      service: 'Apple Music',
      url: appleMusicUrl ?? `https://music.apple.com/search?term=${term}`,
    },
    {service: 'Tidal', url: `https://tidal.com/search?q=${term}`},
    {service: 'Discogs', url: getDiscogsUrl(release)},
  ];
}
