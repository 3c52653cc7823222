import { inspect } from './support/inspect';
import { pausedOn } from './support/pausedOn';
import { expect, test } from './support/test';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

test('a number key answers and Enter continues', async ({ player, page }) => {
  await player.open();
  await player.startRound('Medium');
  const { options, right } = await player.question();
  await page.keyboard.press(String(options.indexOf(right) + 1));
  await expect(page.getByRole('alert')).toContainText('Correct!');
  await page.keyboard.press('Enter');
  await expect(player.text('Question 2')).toBeVisible();
});

test.describe('a 60-second round', () => {
  test.beforeEach(async ({ player, page }) => {
    await page.clock.install();
    await player.open();
    await player.freezeTime();
    await player.tap('60-Second Challenge');
    await player.sitOutCountdown();
    await page.clock.fastForward(1000);
  });

  test('counts taps at 0, 80 and 600 ms as 2 answers', async ({ player, page }) => {
    const position = await getCenter(player.options().first());
    for (const delayMs of [0, 80, 520]) {
      await page.clock.runFor(delayMs);
      await page.mouse.click(...position);
    }
    await expect(player.text('Question 3')).toBeVisible();
  });

  test('ignores a tap on a Results button at 60.05 s', async ({ player, page }) => {
    await page.clock.fastForward(59_000);
    const position = await getCenter(player.button('Play again'));
    await page.clock.runFor(50);
    await page.mouse.click(...position);
    await page.clock.runFor(1000);
    await expect(player.figure('Score', 0)).toBeVisible();
  });

  test('ignores a press that is released on the next question', async ({ player, page }) => {
    await player.options().first().hover();
    await page.mouse.down();
    await page.keyboard.press('2');
    await page.clock.runFor(1000);
    await page.mouse.up();
    await page.clock.runFor(100);
    await expect(player.text('Question 2')).toBeVisible();
  });
});

test.describe('Hard, expecting "felicità"', () => {
  test.beforeEach(async ({ player, page }) => {
    await page.clock.install();
    await player.open({ records: [pausedOn('hard', 'gioia.noun', 'synonym')] });
    await player.tap('Resume');
  });

  test('an empty answer shows an error and costs no life', async ({ player, page }) => {
    await player.type('\u00a0');
    await expect(page.getByRole('alert')).toHaveText('Type a word first.');
    await expect(player.control('img', '1 of 1 life')).toBeVisible();
  });

  test('a missing accent is explained', async ({ player, page }) => {
    await player.type('felicita');
    await expect(page.getByRole('alert')).toContainText('only the accent was off');
  });

  test('a repeated Enter does not dismiss the feedback', async ({ player, page }) => {
    await player.freezeTime();
    await page.keyboard.type('tavolo\n\n');
    await expect(player.button('See results')).toBeVisible();
  });

  test('the accent row appends a vowel', async ({ player, page }) => {
    await page.keyboard.type('felicit');
    await player.tap('Type à');
    await expect(page.getByRole('textbox')).toHaveValue('felicità');
  });

  test('a dead key is not rewritten during composition', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await page.keyboard.type('Perch');
    await session.send('Input.imeSetComposition', {
      text: '´',
      selectionStart: 1,
      selectionEnd: 1,
    });
    await expect(page.getByRole('textbox')).toHaveValue('Perch´');
    await session.send('Input.insertText', { text: 'é' });
    await expect(page.getByRole('textbox')).toHaveValue('Perché');
  });

  test('the field is empty and focused on the next question', async ({ player, page }) => {
    await player.type('felicita’');
    await player.tap('Continue');
    await expect(page.getByRole('textbox')).toBeEmpty();
    await expect(page.getByRole('textbox')).toBeFocused();
  });
});

test.describe('at 320 pt with 200% text', () => {
  test.beforeEach(async ({ player, page, context }) => {
    const options = ['sproporzionatezza', 'incomprensibilità', 'eco', 'imperturbabilità'];
    const question = { options, answer: options[3], accepted: [options[3]] };
    await page.setViewportSize({ width: 320, height: 568 });
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await player.open({ records: [pausedOn('medium', 'calma.noun', 'synonym', question)] });
    await player.tap('Resume');
  });

  test('long options fit', async ({ player, page }) => {
    await inspect(page, 'long-options');
    await player.tap('imperturbabilità');
    await expect(page.getByRole('alert')).toContainText('Correct!');
  });

  test('a long answer fits in Review answers', async ({ player, page }) => {
    await player.tap('sproporzionatezza', 'Pause', 'End round', 'Review answers');
    await expect(player.text('You answered: sproporzionatezza')).toBeVisible();
    await inspect(page, 'long-answer');
  });
});

test('the label of the star names its word and state', async ({ player }) => {
  await player.open();
  await player.startRound('Easy');
  const { prompt } = await player.answer(false);
  await player.tap(`Save ${prompt} to dictionary`);
  await expect(player.button(`${prompt} is saved`)).toBeVisible();
});

test('the prompt and the options are marked as Italian', async ({ player }) => {
  await player.open();
  await player.startRound('Easy');
  await expect(player.title()).toHaveAttribute('lang', 'it');
  await expect(player.options().first()).toHaveAttribute('lang', 'it');
});

test('the last option stays visible above the feedback on a small phone', async ({
  player,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 647 });
  await player.open();
  await player.startRound('Medium');
  await player.options().first().click();
  await expect(player.button('Continue')).toBeVisible();
  await expect(player.options().last()).toBeInViewport({ ratio: 1 });
});
