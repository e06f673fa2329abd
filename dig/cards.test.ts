import {selectShownCandidates} from './cards';

it('shows a wanted candidate that ranks below the first three', () => {
  const candidates = ['new', 'owned', 'new', 'wanted'].map(outcome => ({
    outcome,
  }));

  expect(selectShownCandidates(candidates)).toEqual([
    {outcome: 'new'},
    {outcome: 'owned'},
    {outcome: 'wanted'},
  ]);
});
