import {getNameKey} from '@riffle/recognition/text/normalize';
import type {Requester} from '../providers/rateLimiter';
import type {ItunesClient, ItunesSong} from './itunesClient';

export interface Preview {
  previewUrl: string;
  trackTitle: string;
  appleMusicUrl: string;
}

export interface ReleaseName {
  artist: string;
  title: string;
}

// Suffixes that name an edition of the same recording, unlike "(Live)".
const EDITION_PATTERN =
  /\s*[([][^)\]]*\b(?:remaster\w*|deluxe|edition|expanded|anniversary|bonus|mono|stereo|soundtrack)\b[^)\]]*[)\]]| - (?:single|ep)$/gi;

// Discogs credits compilations to "Various", and Apple to "Various Artists".
const VARIOUS_PATTERN = /^various(?: artists)?$/i;

function getEditionlessKey(artist: string, title: string): string {
  return getNameKey(
    artist.replace(VARIOUS_PATTERN, 'Various'),
    title.replace(EDITION_PATTERN, ''),
  );
}

/** Resolves to a song whose artist and title both agree with `name`, or null. */
export async function findPreview(
  itunes: ItunesClient,
  name: ReleaseName,
  requester: Requester,
): Promise<Preview | null> {
  const nameKey = getEditionlessKey(name.artist, name.title);
  const term = `${name.artist.replace(VARIOUS_PATTERN, '')} ${name.title}`;
  const songs = (await itunes.searchSongs(term.trim(), requester)).filter(
    song => song.previewUrl && song.collectionViewUrl,
  );

  const hasName = (artist = '', title = '') =>
    getEditionlessKey(artist, title) === nameKey;
  const isOnAlbum = (song: ItunesSong) =>
    hasName(song.collectionArtistName ?? song.artistName, song.collectionName);
  // A single is named after its song, which Apple often sells only on an album.
  const isSingle = (song: ItunesSong) =>
    hasName(song.artistName, song.trackName);

  const song = songs.find(isOnAlbum) ?? songs.find(isSingle);
  return song?.previewUrl && song.collectionViewUrl
    ? {
        previewUrl: song.previewUrl,
        trackTitle: song.trackName ?? name.title,
        appleMusicUrl: song.collectionViewUrl,
      }
    : null;
}
