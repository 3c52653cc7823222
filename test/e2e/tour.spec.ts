// Visits every screen, state and dialog, and checks each with axe and for broken layout.
import { encodeChallenge } from '@/engine/challengeCode';
import { localDayOf } from '@/engine/days';
import { playedRecords, PREMIUM, savedWordRecords } from '@/scripts/bench/madeUpPlay';
import { RELEASE_URL } from './support/addresses';
import { inspect } from './support/inspect';
import { words } from './support/player';
import { expect, test } from './support/test';
import { en, it } from '../support/translations';

const SETUPS = [
  { name: 'light-en', t: en, options: {} },
  { name: 'dark-it', t: it, options: { colorScheme: 'dark', locale: 'it-IT' } },
  {
    name: 'large-text-en',
    t: en,
    textSize: 32,
    options: { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
  },
  {
    name: 'large-text-it',
    t: it,
    textSize: 32,
    options: { viewport: { width: 320, height: 568 }, locale: 'it-IT' },
  },
  {
    name: 'tablet',
    t: en,
    options: {
      viewport: { width: 1024, height: 768 },
      contextOptions: { reducedMotion: 'reduce' },
    },
  },
];

/** Runs in the page. Makes every run ask the same words, so that a layout failure is reproducible. */
function seedRandomValues() {
  let callCount = 0;
  crypto.getRandomValues = (values) => values.fill(Math.imul(++callCount, 0x9e3779b1) >>> 4);
}

for (const { name, t, textSize, options } of SETUPS) {
  test.describe(name, () => {
    test.use(options);
    test.slow();
    test.beforeEach(async ({ page, player, context }) => {
      player.texts = t;
      await page.addInitScript(seedRandomValues);
      await page.clock.install();
      if (textSize)
        await (
          await context.newCDPSession(page)
        ).send('Page.setFontSizes', { fontSizes: { standard: textSize } });
    });
    const looker = (page, tour) => {
      let stop = 0;
      return (screen) =>
        inspect(page, `${name}/${tour}-${String(++stop).padStart(2, '0')}-${screen}`);
    };

    test('a new player of the release build', async ({ player, page }) => {
      const look = looker(page, 'new');
      await player.open({ url: RELEASE_URL, welcomed: false });
      await look('welcome');
      await player.tap(t.welcome.next, t.welcome.next, t.welcome.start);
      await look('home');
      for (const tab of ['Dictionary', 'Stats', 'Badges', 'Leaderboards']) {
        await player.tab(t.tabs[tab]);
        await look(tab);
      }
      await player.tab(t.tabs.Home);
      for (const [screen, label] of [
        ['training', t.mode.training],
        ['premium', t.home.getPremium],
        ['hub', t.home.multiplayer],
      ]) {
        await player.tap(label);
        await look(screen);
        await player.tap(t.common.back);
      }
      await player.enterCode('ABC');
      await player.tap(t.scan.start);
      await expect(page.getByRole('alert')).toHaveCount(2);
      await look('enter-code');
      await player.tap(t.common.back, t.common.back, t.home.play);
      await look('modes');
      await player.tap(t.mode.medium);
      await player.control('checkbox', t.category.nouns).click();
      await look('categories');
      await player.tap(t.picker.start);
      await look('question');
      await player.answer(true);
      await look('right');
      await player.proceed();
      await player.answer(false);
      await look('wrong');
      await player.tap(t.game.pause);
      await look('paused');
      await player.tap(t.pause.end);
      await look('results');
      await player.tap(t.answers.title);
      await look('answers');
      await player.tap(t.common.back, t.tabs.Home);
      await player.startRound(t.mode.hard);
      await player.type(' ');
      await look('typed');
      await player.answer(true);
      await look('typed-right');
      await player.tap(t.game.pause);
      await page.clock.fastForward('10:00');
      await player.tap(t.pause.resume);
      await look('expired');
    });

    test('a Premium player of several months', async ({ player, page }) => {
      const look = looker(page, 'old');
      const saved = savedWordRecords(
        ['effimero.adj', 'obsolescentissimo.adj', 'felice.adj', 'lesto.adj', 'veloce.adj'],
        'Come una farfalla 🦋',
      );
      await player.open({
        records: [PREMIUM, ...saved, ...playedRecords(words, 120, localDayOf(new Date()) - 1)],
        raw: { 'ossia.outbox': '{' },
      });
      await look('damaged');
      await player.tap(t.common.dismiss);
      await look('home');
      await player.tab(t.tabs.Dictionary);
      await look('dictionary');
      await player.tap(t.dictionary.filter);
      await look('filter');
      await page.getByRole('dialog').getByText(t.category.all).click();
      await player.control('radio', t.dictionary.all).click();
      await page.getByRole('textbox').fill('effimero');
      await look('search');
      await player.tap(/^effimero\./);
      await look('word');
      await player.button(t.word.remove).scrollIntoViewIfNeeded();
      await look('note');
      await player.tap(t.word.remove);
      await look('undo');
      await page.clock.fastForward(8000);
      await player.tap(t.common.back);
      for (const tab of ['Stats', 'Badges', 'Leaderboards']) {
        await player.tab(t.tabs[tab]);
        await look(tab);
      }
      await player.tab(t.tabs.Home);
      await player.tap(t.home.multiplayer, t.hub.match);
      await look('sign-in');
      await player.tap(t.network.signIn, t.matches.invite);
      await look('matches');
      await player.tap(t.common.back, t.hub.create);
      await player.setVisible(false);
      await look('countdown');
      await player.setVisible(true);
      await player.answer(false);
      await look('sixty');
      await player.tap(t.game.pause, t.pause.leave);
      await look('leave');
      await player.tap(t.pause.stay, t.pause.resume);
      await player.race('+++');
      await look('code');
      await player.tap(t.results.submit);
      await look('submitted');
      await player.tap(t.tabs.Home);
      await player.enterCode(encodeChallenge({ seed: 7, bankVersion: 1, creatorScore: 1 }));
      await player.race('++');
      await look('duel');
      await player.tap(t.results.share);
      await look('share');
      await player.tap(t.common.back, t.tabs.Home, t.home.multiplayer);
      await look('hub');
      await player.tap(t.common.back);
      await player.tab(t.tabs.Leaderboards);
      await player.control('radio', t.mode.sixty).click();
      await look('board');
      await player.tab(t.tabs.Home);
      await player.tap(t.home.settings);
      await look('settings');
      await player.tap(t.data.reset);
      await look('reset');
      await player.confirm(t.common.cancel);
      await player.importFile('[]');
      await expect(page.getByRole('dialog')).toBeVisible();
      await look('refused');
      await player.tap(t.common.ok, t.privacy.title);
      await look('privacy');
      await player.tap(t.common.back, t.credits.title);
      await look('credits');
    });

    test('a buyer', async ({ player, page }) => {
      const look = looker(page, 'buy');
      await player.open();
      await player.tap(t.home.getPremium, t.premium.restore);
      await look('offer');
      await player.tap(t.premium.buyFor);
      await look('unlocked');
    });
  });
}
