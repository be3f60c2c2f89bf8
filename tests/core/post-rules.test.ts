import fc from 'fast-check';
import { expect, it } from 'vitest';

import { completeMention, describePosition, mentionAtCaret, splitMentions } from '@core/post-rules';

const handlesIn = (text: string) => splitMentions(text).flatMap((run) => run.handle ?? []);

it('finds handles, but not in e-mail addresses, links or tickers', () => {
  expect(handlesIn('@Ada, (@bob_1) and @cy.\n@dee')).toEqual(['ada', 'bob_1', 'dee']);
  expect(handlesIn(`me@ada.example x.example/@ada $ETH @${'a'.repeat(21)}`)).toEqual([]);
});

it('never adds or loses text in cutting it up', () => {
  const text = fc.string({ unit: fc.constantFrom('@', 'ada', ' ', '_', '/', '👋', '\n') });
  const joined = (whole: string) =>
    splitMentions(whole)
      .map((run) => run.text)
      .join('');
  fc.assert(
    fc.property(text, (whole) => joined(whole) === whole),
    { seed: 4 },
  );
});

it('completes the handle at the caret and keeps the rest', () => {
  expect(mentionAtCaret('Ask @ad about it', 7)).toBe('ad');
  expect(mentionAtCaret('Ask @ad about it', 8)).toBeNull();
  expect(completeMention('Ask @ad about it', 6, 'ada')).toEqual({ text: 'Ask @ada about it', caret: 9 });
});

it('words an unknown holding differently from none', () => {
  expect(describePosition(null)).toBe('Position not shared');
  expect(describePosition({ held: null, since: null })).toBe('Holding unknown when posting');
  expect(describePosition({ held: false, since: null })).toBe('Did not hold when posting');
  expect(describePosition({ held: true, since: 'sold' })).toBe('Held when posting · Has sold since');
});
