import { addBlock, getCoverage, sortBlocks, subtractBlock } from './availability';

function createBlock(start, end, day = 6) {
  return { day, start, end };
}

describe('addBlock', () => {
  test('merges the blocks that the new block touches', () => {
    const blocks = [createBlock('09:00', '13:00'), createBlock('18:00', '24:00')];
    expect(addBlock(blocks, createBlock('13:00', '18:00'))).toEqual([
      createBlock('09:00', '24:00'),
    ]);
  });

  test('does not merge across days', () => {
    expect(
      addBlock([createBlock('09:00', '13:00', 5)], createBlock('09:00', '13:00')),
    ).toHaveLength(2);
  });
});

describe('subtractBlock', () => {
  test('splits a block that surrounds the removed times', () => {
    expect(subtractBlock([createBlock('09:00', '22:00')], createBlock('13:00', '18:00'))).toEqual([
      createBlock('09:00', '13:00'),
      createBlock('18:00', '22:00'),
    ]);
  });

  test('leaves no empty remainder', () => {
    expect(subtractBlock([createBlock('09:00', '13:00')], createBlock('09:00', '13:00'))).toEqual(
      [],
    );
  });
});

test.each([
  ['08:00', '14:00', 'full'],
  ['10:00', '11:00', 'partial'],
  ['13:00', '15:00', 'none'],
])('coverage of the morning by %s–%s is %s', (start, end, expectedCoverage) => {
  expect(getCoverage([createBlock(start, end)], createBlock('09:00', '13:00'))).toBe(
    expectedCoverage,
  );
});

test('sortBlocks puts Sunday last', () => {
  const blocks = [createBlock('09:00', '10:00', 0), createBlock('09:00', '10:00', 1)];
  expect(sortBlocks(blocks).map(({ day }) => day)).toEqual([1, 0]);
});
