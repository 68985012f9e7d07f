import { countBigrams, parseCorpus } from './corpus';

test('skips comments and blank lines with Windows line endings', () => {
  expect(parseCorpus('# Signs\r\n\r\nbent sign|post\r\n')).toEqual([
    [['bent'], ['sign', 'post']],
  ]);
});

test('shares one count among alternatives', () => {
  const { successorCounts } = countBigrams(
    parseCorpus('bent sign|post\nbent sign'),
  );
  expect(Object.fromEntries(successorCounts.get('bent'))).toEqual({
    sign: 1.5,
    post: 0.5,
  });
});
