import {createTestCatalog} from '../../dev/testing/testCatalog';
import {identifyQuery} from './identifyQuery';

const BLUE = {
  artist: 'Joni Mitchell',
  title: 'Blue',
  barcodes: ['0093624755524'],
};

async function identifyLine(line: string) {
  const catalog = await createTestCatalog([
    {...BLUE, catalogNo: 'MS 2038'},
    {...BLUE, catalogNo: 'K 44128'},
  ]);
  return identifyQuery(
    {catalog, queryDirectory: '.', getEmbedder: jest.fn()},
    line,
  );
}

describe('identifyQuery', () => {
  it('gives the pressing whose catalogue number is in the text', async () => {
    expect(
      await identifyLine(
        '{"kind":"spine","text":"JONI MITCHELL BLUE K 44128","note":1}',
      ),
    ).toMatchObject({status: 'matched', candidates: [{releaseId: 2}]});
  });

  it('gives every release that carries a barcode', async () => {
    expect(
      await identifyLine('{"kind":"barcode","text":"0 9362-47555-2 4"}'),
    ).toEqual({
      status: 'matched',
      candidates: [
        {releaseId: 1, score: 1},
        {releaseId: 2, score: 1},
      ],
    });
  });

  it('answers unknown for a valid barcode that the catalog lacks', async () => {
    expect(
      await identifyLine('{"kind":"barcode","text":"5012093712512"}'),
    ).toEqual({
      status: 'unknown',
      candidates: [],
    });
  });

  it.each([
    '{"kind":"barcode","text":"5012093712513"}',
    '{"kind":"cover","file":"missing.jpg"}',
    '{"kind":"spine"}',
    '{"kind":"spine","text":7}',
    '{"kind":"hum","text":"la la"}',
    'null',
    'not JSON',
  ])('answers invalid for %s', async line => {
    expect(await identifyLine(line)).toEqual({
      status: 'invalid',
      candidates: [],
    });
  });
});
