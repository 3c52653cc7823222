import { bank } from '@/lib/bank';
import { madeUpRound } from '@/scripts/bench/madeUpPlay';
import { openDisk } from '@/storage/disk';
import { appendHistory, readHistory } from '@/storage/history';
import { FakeStorage } from '../support/fakeStorage';
import { FIRST_DAY } from '../support/roundDriver';

const rounds = Array.from({ length: 100 }, (_, index) =>
  madeUpRound(index, FIRST_DAY, 50, bank.words('verbs')),
);
const getIds = (records) => records.map(({ id }) => id);

test('keeps the rounds of the latest 3,000 answers, oldest first', async () => {
  const disk = openDisk(new FakeStorage(), jest.fn());
  for (const round of rounds) await appendHistory(disk, [round]);
  expect(getIds(await readHistory(disk))).toEqual(getIds(rounds.slice(-60)));
});

test('appending the same rounds twice stores them once, across a page boundary', async () => {
  const disk = openDisk(new FakeStorage(), jest.fn());
  await appendHistory(disk, rounds.slice(0, 7));
  await appendHistory(disk, rounds.slice(0, 7));
  expect(getIds(await readHistory(disk))).toEqual(getIds(rounds.slice(0, 7)));
});
