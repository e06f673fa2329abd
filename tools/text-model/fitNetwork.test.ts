import {createTestCatalog} from '../../dev/testing/testCatalog';
import {getProbabilities} from '../../recognition/text/model';
import networks from '../../recognition/text/weights.json';
import {createExamples} from './examples';
import {fitNetwork} from './fitNetwork';
import {createRandom} from './random';

async function createSpineExamples(seed: number) {
  const catalog = await createTestCatalog([
    {artist: 'Television', title: 'Marquee Moon', catalogNo: '7E-1098'},
    {artist: 'Nick Drake', title: 'Pink Moon', catalogNo: 'ILPS 9184'},
  ]);
  return createExamples(catalog, createRandom(seed), ['spine'], 20);
}

describe('fitNetwork', () => {
  it('fits the frequency with which a name is correct', () => {
    const examples = Array.from({length: 2000}, (_, index) => ({
      featureRows: [[1]],
      labels: [index % 5 !== 0],
      isAbsent: index % 5 === 0,
      weight: 1,
    }));

    const network = fitNetwork(examples, createRandom(1));

    expect(getProbabilities(network, [[1]])[0]).toBeCloseTo(0.8, 1);
  });
});

describe('createExamples', () => {
  it('gives the same examples for the same seed', async () => {
    expect(await createSpineExamples(3)).toEqual(await createSpineExamples(3));
  });

  it.each(Object.entries(networks))(
    'gives as many features as the committed %s network takes',
    async (_name, network) => {
      const examples = await createSpineExamples(3);

      const [features] = examples.flatMap(example => example.featureRows);

      expect(network.hidden[0]).toHaveLength(features.length + 1);
    },
  );
});
