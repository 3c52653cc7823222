import { PREMIUM, savedWordRecords } from '@/scripts/bench/madeUpPlay';
import { bank } from './support/player';
import { expect, test } from './support/test';

const [verb] = bank.words('verbs');
const [scienceWord] = bank.words('science');

async function openDictionary(player, wordIds: string[], note = '') {
  await player.open({ records: [PREMIUM, ...savedWordRecords(wordIds, note)] });
  await player.tab('Dictionary');
}

test('search ignores case and accents', async ({ player, page }) => {
  await openDictionary(player, ['felicità.noun', 'veloce.adj']);
  await page.getByRole('textbox').fill('FELICITA');
  await expect(player.button('veloce')).toBeHidden();
  await expect(player.button('felicità')).toBeVisible();
});

test('the category filter hides other categories', async ({ player, page }) => {
  await openDictionary(player, [verb.id, 'veloce.adj']);
  await player.tap('Category');
  await page.getByRole('dialog').getByText('Verbs').click();
  await expect(player.button(verb.lemma)).toBeVisible();
  await expect(player.button('veloce')).toBeHidden();
});

test('Review says how many more words it needs', async ({ player }) => {
  await openDictionary(player, ['veloce.adj']);
  await expect(player.button('Save 3 more words to review')).toBeDisabled();
});

test('a note survives a reload', async ({ player, page }) => {
  const note = '<b>Perché</b> 🦋';
  await openDictionary(player, ['veloce.adj']);
  await player.tap('veloce');
  await player.control('textbox', 'Personal note').fill(note);
  await page.reload();
  await player.tab('Dictionary');
  await player.tap('veloce');
  await expect(player.control('textbox', 'Personal note')).toHaveValue(note);
});

test('Undo restores a removed word with its note', async ({ player }) => {
  await openDictionary(player, ['veloce.adj'], 'Una nota');
  await player.tap('veloce', 'Remove from dictionary', 'Undo');
  await expect(player.control('textbox', 'Personal note')).toHaveValue('Una nota');
});

test('a word removed from the bank keeps its note', async ({ player }) => {
  await openDictionary(player, ['obsolescentissimo.adj'], 'Una nota');
  await player.tap('obsolescentissimo. word no longer available');
  await expect(player.control('textbox', 'Personal note')).toHaveValue('Una nota');
});

test('a synonym with an entry opens that entry', async ({ player, page }) => {
  await openDictionary(player, ['veloce.adj']);
  await player.tap('veloce');
  await page.getByLabel('lesto', { exact: true }).click();
  await expect(player.text(bank.find('lesto.adj').definition)).toBeVisible();
});

test('a locked word opens Premium', async ({ player, page }) => {
  await player.open();
  await player.tab('Dictionary');
  await player.tap('Browse all words');
  await page.getByRole('textbox').fill(scienceWord.lemma);
  await player.tap(`${scienceWord.lemma}. Unlock with Premium`);
  await expect(player.text('Includes Science')).toBeVisible();
});

test('"Practise these words" asks the missed words', async ({ player }) => {
  const getPrompts = (questions) => questions.map(({ prompt }) => prompt).sort();
  await player.open();
  await player.startRound('Easy');
  const missedQuestions = await player.play('---');
  await player.tap('Practise these words');
  expect(getPrompts(await player.play('---'))).toEqual(getPrompts(missedQuestions));
});

test('a question report holds its words and the bank version', async ({ player }) => {
  await player.open();
  await player.startRound('Medium');
  const [{ prompt, options }] = await player.play('--');
  await player.tap('Review answers', `Report the question on ${prompt}`);
  expect((await player.clipboard()).split('\n')).toEqual([
    'Ossia: a question to check',
    expect.stringContaining(prompt),
    `Words: ${options.join(', ')}`,
    expect.stringMatching(/^Word bank version \d+$/),
  ]);
});

test.describe('a list of 100 saved words', () => {
  const savedVerbs = bank.words('verbs').slice(0, 100);
  const lastLemma = savedVerbs.at(-1).lemma;

  test.beforeEach(async ({ player, page }) => {
    await openDictionary(
      player,
      savedVerbs.map(({ id }) => id),
    );
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(player.button(lastLemma)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  });

  test('keeps its scroll position after a word page', async ({ player }) => {
    await player.tap(lastLemma, 'Back');
    await expect(player.button(lastLemma)).toBeInViewport();
  });

  test('scrolls to the top when its tab is tapped again', async ({ player, page }) => {
    await player.tab('Dictionary');
    await expect(page.getByRole('textbox')).toBeInViewport();
  });

  test('drops a word that was removed on its page', async ({ player }) => {
    await player.tap(lastLemma, 'Remove from dictionary', 'Back');
    await expect(player.button(savedVerbs.at(-2).lemma)).toBeVisible();
    await expect(player.button(lastLemma)).toBeHidden();
  });
});

test('All words shows the star of a word that was saved on its page', async ({ player, page }) => {
  await player.open();
  await player.tab('Dictionary');
  await player.tap('Browse all words');
  await page.getByRole('textbox').fill('veloce');
  await player.tap('veloce', 'Save and add a note', 'Back');
  await expect(player.button('veloce is saved')).toBeVisible();
});

test('one Undo restores two words removed in a row', async ({ player }) => {
  await openDictionary(player, ['lesto.adj', 'veloce.adj']);
  await player.tap('lesto is saved', 'veloce is saved', 'Undo');
  await expect(player.button('lesto')).toBeVisible();
  await expect(player.button('veloce')).toBeVisible();
});

test('toggling the star off and on keeps the note', async ({ player }) => {
  await openDictionary(player, ['veloce.adj'], 'Una nota');
  await player.tap('veloce', 'veloce is saved', 'Save veloce to dictionary');
  await expect(player.control('textbox', 'Personal note')).toHaveValue('Una nota');
});
