import {getServiceLinks} from './serviceLinks';

const RELEASE = {releaseId: null, artist: 'AC/DC', title: 'Who & Why?'};

it('percent-encodes the name in each search link', () => {
  const term = 'AC%2FDC%20Who%20%26%20Why%3F';

  expect(getServiceLinks(RELEASE, null).map(link => link.url)).toEqual([
    `https://open.spotify.com/search/${term}`,
    `https://music.apple.com/search?term=${term}`,
    `https://tidal.com/search?q=${term}`,
    `https://www.discogs.com/search/?q=${term}&type=all`,
  ]);
});

it('prefers the Apple Music album page', () => {
  const url = 'https://music.apple.com/us/album/1';

  expect(getServiceLinks(RELEASE, url)).toContainEqual({
    service: 'Apple Music',
    url,
  });
});

it('searches for a compilation by its title alone', () => {
  const links = getServiceLinks(
    {...RELEASE, artist: 'Various', title: 'Nuggets'},
    null,
  );

  expect(links[0].url).toBe('https://open.spotify.com/search/Nuggets');
});
