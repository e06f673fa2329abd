import {parseListPage, parseRelease} from './discogsReplies';

function parseTestRelease(fields) {
  return parseRelease(
    JSON.stringify({
      title: 'Title',
      artists: [{name: 'Artist'}],
      tracklist: [],
      ...fields,
    }),
  );
}

function parseTestRow(fields) {
  const release = {
    title: 'Title',
    artists: [{name: 'Artist'}],
    labels: [],
    formats: [{name: 'Vinyl', qty: '1'}],
    ...fields,
  };
  const body = {
    pagination: {pages: 1, items: 1},
    wants: [{id: 1, basic_information: release}],
  };
  return parseListPage(JSON.stringify(body)).rows[0].record;
}

describe('parseRelease', () => {
  it('keeps headings and sub-tracks', () => {
    const {tracklist} = parseTestRelease({
      tracklist: [
        {type_: 'heading', position: '', title: 'Part One', duration: ''},
        {
          type_: 'index',
          title: 'Suite',
          sub_tracks: [
            {
              type_: 'track',
              position: 'A1a',
              title: 'Overture',
              duration: '2:00',
            },
          ],
        },
      ],
    });

    expect(tracklist).toEqual([
      {
        position: null,
        title: 'Part One',
        duration: null,
        isHeading: true,
        subTracks: [],
      },
      {
        position: null,
        title: 'Suite',
        duration: null,
        isHeading: false,
        subTracks: [{position: 'A1a', title: 'Overture', duration: '2:00'}],
      },
    ]);
  });

  it('joins artists without their numeric suffixes', () => {
    const artists = [
      {name: 'One (2)', join: ','},
      {name: 'Two', join: ', with'},
      {name: 'Three', join: ','},
    ];

    expect(parseTestRelease({artists}).artist).toBe('One, Two, with Three');
  });

  it('keeps only valid barcodes', () => {
    const identifiers = [
      {type: 'Barcode', value: '5 012394 144777'},
      {type: 'Barcode', value: 'none'},
      {type: 'Price Code', value: '0798'},
    ];

    expect(parseTestRelease({identifiers}).barcodes).toEqual(['5012394144777']);
  });

  it('prefers the primary image', () => {
    const images = [
      {type: 'secondary', uri: 'back.jpg'},
      {type: 'primary', uri: 'front.jpg'},
    ];

    expect(parseTestRelease({images}).artUrl).toBe('front.jpg');
  });

  it.each(['', '<h1>Error</h1>', '{}'])(
    'rejects the body %j as unavailable',
    body => {
      expect(() => parseRelease(body)).toThrow(
        expect.objectContaining({failure: 'unavailable'}),
      );
    },
  );
});

describe('parseListPage', () => {
  it('turns placeholders into null', () => {
    const record = parseTestRow({
      master_id: 0,
      year: 0,
      labels: [{name: 'Label (3)', catno: 'none'}],
      thumb: '',
      cover_image: 'spacer.gif',
    });

    expect(record).toMatchObject({
      masterId: null,
      year: null,
      label: 'Label',
      catalogNo: null,
      artUrl: null,
    });
  });

  it('describes the vinyl of a box set', () => {
    const formats = [
      {name: 'Box Set', qty: '1'},
      {name: 'Vinyl', qty: '3', descriptions: ['LP', 'Album']},
    ];

    expect(parseTestRow({formats}).format).toBe('3xLP, Album');
  });

  it('truncates text to the length that a record allows', () => {
    expect(parseTestRow({title: 'x'.repeat(900)}).title).toHaveLength(500);
  });
});

it('drops only the characters that PostgreSQL cannot store', () => {
  expect(parseTestRow({title: 'A\u0000B\ud83c 🎹'}).title).toBe('AB 🎹');
});
