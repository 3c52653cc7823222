import * as v from 'valibot';
import { roundsAfter, type RoundRecord } from '@/engine/round';
import { sum } from '@/engine/stats';
import { EXPENDABLE_PREFIX, replacing, type Disk } from './disk';
import { count, type StoredRecord } from './record';
import { roundRecordSchema } from './rounds';

// A ring of pages: a finished round rewrites one page, and a new page overwrites the oldest.
const PAGES = 12;
const ANSWERS_A_PAGE = 250;

interface Page {
  number: number;
  rounds: RoundRecord[];
}

const pageSchema = v.object({ number: count, rounds: v.array(roundRecordSchema) });
const pageRecord = (number: number): StoredRecord<Page> => ({
  name: EXPENDABLE_PREFIX + (number % PAGES),
  schema: pageSchema,
  empty: { number: 0, rounds: [] },
});
const pageRecords = Array.from({ length: PAGES }, (_, number) => pageRecord(number));
const newestPageRecord: StoredRecord<number> = {
  name: `${EXPENDABLE_PREFIX}newest`,
  schema: count,
  empty: 0,
};

function withRound(page: Page, round: RoundRecord): Page {
  // A round without answers takes room too.
  const size = sum(page.rounds.map(({ answers }) => Math.max(answers.length, 2)));
  return size < ANSWERS_A_PAGE
    ? { number: page.number, rounds: [...page.rounds, round] }
    : { number: page.number + 1, rounds: [round] };
}

/** Adds those of `rounds`, oldest first, that follow the last one stored. Safe to repeat. */
export async function appendHistory(disk: Disk, rounds: readonly RoundRecord[]) {
  const number = await disk.read(newestPageRecord);
  let page = { ...(await disk.read(pageRecord(number))), number };
  for (const round of roundsAfter(rounds, page.rounds.at(-1)?.id)) {
    const next = withRound(page, round);
    await disk.write(pageRecord(next.number), next);
    if (next.number !== page.number) await disk.write(newestPageRecord, next.number);
    page = next;
  }
}

export async function readHistory(disk: Disk) {
  const pages = await Promise.all(pageRecords.map(disk.read));
  return pages.sort((a, b) => a.number - b.number).flatMap((page) => page.rounds);
}

export function replacingHistory(rounds: readonly RoundRecord[]) {
  const ring = pageRecords.map((record) => record.empty);
  let page = pageRecord(0).empty;
  for (const round of rounds) {
    page = withRound(page, round);
    ring[page.number % PAGES] = page;
  }
  return [
    replacing(newestPageRecord, page.number),
    ...ring.map((held, index) => replacing(pageRecord(index), held)),
  ];
}
