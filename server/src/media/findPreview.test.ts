import {findPreview} from './findPreview';

function createSong(artistName, collectionName, fields) {
  return {
    artistName,
    collectionName,
    trackName: 'Song',
    previewUrl: 'preview.m4a',
    collectionViewUrl: 'album.html',
    ...fields,
  };
}

const findAmong = (songs, artist, title) =>
  findPreview({searchSongs: async () => songs}, {artist, title});

it.each([
  ['Björk', 'Homogenic', 'Bjork', 'HOMOGENIC'],
  ['The Who', 'Tommy', 'Who', 'Tommy (Deluxe Edition)'],
  ['Simon & Garfunkel', 'Bookends', 'Simon and Garfunkel', 'Bookends'],
  ['Can', 'Ege Bamyasi', 'CAN', 'Ege Bamyasi [2004 Remaster]'],
  ['New Order', 'Blue Monday', 'New Order', 'Blue Monday - Single'],
  ['Various', 'Nuggets', 'Various Artists', 'Nuggets'],
])('accepts %s, %s as %s, %s', async (artist, title, songArtist, album) => {
  const preview = await findAmong(
    [createSong(songArtist, album)],
    artist,
    title,
  );

  expect(preview).toEqual({
    previewUrl: 'preview.m4a',
    trackTitle: 'Song',
    appleMusicUrl: 'album.html',
  });
});

it.each([
  ['another artist', 'Tribute Band', 'Blue'],
  ['another album', 'Joni Mitchell', 'Hejira'],
  ['a longer title', 'Joni Mitchell', 'Blue Highlights'],
  ['a live album', 'Joni Mitchell', 'Blue (Live)'],
])('refuses %s', async (_name, songArtist, album) => {
  expect(
    await findAmong([createSong(songArtist, album)], 'Joni Mitchell', 'Blue'),
  ).toBeNull();
});

it("compares the album's artist when a song has its own", async () => {
  const song = createSong('The Seeds', 'Nuggets', {
    collectionArtistName: 'Various Artists',
  });

  expect(await findAmong([song], 'Various', 'Nuggets')).not.toBeNull();
});

it("finds a single's song on an album", async () => {
  const song = createSong('New Order', 'Substance', {trackName: 'Blue Monday'});

  expect((await findAmong([song], 'New Order', 'Blue Monday')).trackTitle).toBe(
    'Blue Monday',
  );
});

it('prefers the album to a song of the same name', async () => {
  const songs = [
    createSong('Joni Mitchell', 'Hits', {trackName: 'Blue'}),
    createSong('Joni Mitchell', 'Blue', {trackName: 'River'}),
  ];

  expect((await findAmong(songs, 'Joni Mitchell', 'Blue')).trackTitle).toBe(
    'River',
  );
});

it('skips a song that has no preview', async () => {
  const songs = [
    createSong('Can', 'Soon', {previewUrl: undefined}),
    createSong('Can', 'Soon', {trackName: 'Second'}),
  ];

  expect((await findAmong(songs, 'Can', 'Soon')).trackTitle).toBe('Second');
});
