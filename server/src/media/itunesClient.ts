import {Type, type Static} from 'typebox';
import {OptionalText} from '../commonSchemas';
import {parseReply, requestProvider} from '../providers/providerRequest';
import type {RateLimiter, Requester} from '../providers/rateLimiter';

const SearchResult = Type.Object({
  kind: OptionalText,
  artistName: OptionalText,
  /** Present when the album's artist differs from the song's. */
  collectionArtistName: OptionalText,
  collectionName: OptionalText,
  collectionViewUrl: OptionalText,
  trackName: OptionalText,
  previewUrl: OptionalText,
});

const SearchReply = Type.Object({results: Type.Array(SearchResult)});

export type ItunesSong = Static<typeof SearchResult>;

export interface ItunesClient {
  /** Resolves to the songs for `term`, most relevant first. */
  searchSongs(term: string, requester: Requester): Promise<ItunesSong[]>;
}

export function createItunesClient(options: {
  apiUrl: string;
  rateLimiter: RateLimiter;
}): ItunesClient {
  const provider = {
    name: 'iTunes',
    rateLimiter: options.rateLimiter,
    throttleStatuses: [403, 429],
  };
  return {
    // A song carries its album's name and link, so one request is enough.
    async searchSongs(term, requester) {
      const query = new URLSearchParams({
        term,
        country: 'US',
        media: 'music',
        entity: 'song',
        limit: '100',
      });
      const body = await requestProvider(
        provider,
        requester,
        `${options.apiUrl}/search?${query}`,
      );
      return parseReply(SearchReply, body).results.filter(
        result => result.kind === 'song',
      );
    },
  };
}
