import type {Track} from './track';

const MIN_WORD_LENGTH = 3;
/** A word on more spines, such as "records", is not looked up. */
const MAX_TRACKS_PER_WORD = 16;

function getWords(normalizedTexts: readonly string[]): Set<string> {
  return new Set(
    normalizedTexts
      .flatMap(text => text.split(' '))
      .filter(word => word.length >= MIN_WORD_LENGTH),
  );
}

/** Finds tracks by word, in a time that does not grow with the sweep. */
export class TrackIndex {
  private readonly tracksByWord = new Map<string, Track[]>();

  add(track: Track): void {
    for (const word of getWords(track.normalizedTexts)) {
      const tracks = this.tracksByWord.get(word) ?? [];
      if (tracks.length <= MAX_TRACKS_PER_WORD && !tracks.includes(track)) {
        this.tracksByWord.set(word, tracks.concat(track));
      }
    }
  }

  findTracks(normalizedTexts: readonly string[]): Set<Track> {
    return new Set(
      [...getWords(normalizedTexts)]
        .map(word => this.tracksByWord.get(word) ?? [])
        .filter(tracks => tracks.length <= MAX_TRACKS_PER_WORD)
        .flat(),
    );
  }
}
