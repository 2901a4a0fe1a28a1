import { countUnreadAnnouncements } from '@vaivem/shared';
import {
  extendPage,
  insertAnnouncement,
  mergeReadStates,
} from '../announcementHistory';

function createItem(sequence: number) {
  return { id: `id-${sequence}`, sequence };
}

function createPage(sequences: number[], nextCursor?: string) {
  return { items: sequences.map(createItem), nextCursor };
}

describe('insertAnnouncement', () => {
  test('a late event takes its position by sequence', () => {
    expect(
      insertAnnouncement(createPage([9, 7], 'after-7'), createItem(8))
    ).toEqual(createPage([9, 8, 7], 'after-7'));
  });

  test('a listed announcement is not repeated', () => {
    const page = createPage([9, 8]);
    expect(insertAnnouncement(page, createItem(9))).toBe(page);
  });
});

describe('extendPage', () => {
  const loadedHistory = createPage([6, 5, 4, 3], 'after-3');

  test('a refetch keeps the older pages', () => {
    expect(extendPage(createPage([7, 6], 'after-6'), loadedHistory)).toEqual(
      createPage([7, 6, 5, 4, 3], 'after-3')
    );
  });

  test('older pages are dropped rather than shown after a gap', () => {
    const newestPage = createPage([9, 8], 'after-8');
    expect(extendPage(newestPage, loadedHistory)).toBe(newestPage);
  });
});

describe('mergeReadStates', () => {
  const serverState = {
    latestSequence: 10,
    readThroughSequence: 5,
    readSequences: [7],
  };

  test.each([
    ['a mark known to both counts once', 7, 0, [7], 4],
    ['an unsent mark lowers the count', 8, 0, [8], 3],
    ['a live event raises the count', 11, 0, [], 5],
    ['"mark all read" absorbs single marks', 10, 10, [], 0],
    ['an old "mark all read" leaves newer ones unread', 8, 8, [], 2],
    [
      'reading an announcement older than the account changes nothing',
      2,
      0,
      [2],
      4,
    ],
  ])(
    '%s',
    (
      _name,
      latestSequence,
      readThroughSequence,
      readSequences,
      expectedCount
    ) => {
      const localState = { latestSequence, readThroughSequence, readSequences };
      expect(
        countUnreadAnnouncements(mergeReadStates(serverState, localState))
      ).toBe(expectedCount);
    }
  );
});
