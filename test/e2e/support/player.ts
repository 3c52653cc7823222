import { expect, type Page } from '@playwright/test';
import { acceptedAnswers } from '@/engine/word';
import { allWords, readBank } from '@/scripts/bank/bankFolder';
import { asStoredText, WELCOMED } from '@/scripts/bench/madeUpPlay';
import { DEV_URL } from './addresses';
import { waitForStartup } from './waitForStartup';
import { en } from '../../support/translations';

export const bank = readBank();
export const words = allWords(bank);

/** Matches a label that starts with `text`, in which `{{name}}` stands for anything. */
const startingWith = (text) =>
  text instanceof RegExp
    ? text
    : new RegExp(`^${text.replace(/[.?+()]/g, '\\$&').replace(/{{.*?}}/g, '.*')}($|[.,:])`);

/** Drives the app through its screens, knowing only what a player with a thesaurus would know. */
export class Player {
  texts = en;

  constructor(readonly page: Page) {}

  async open({ url = DEV_URL, records = [], raw = {}, welcomed = true } = {}) {
    const stored = { ...asStoredText([...(welcomed ? [WELCOMED] : []), ...records]), ...raw };
    await this.page.addInitScript((entries) => {
      if (localStorage.length === 0) Object.assign(localStorage, entries);
    }, stored);
    await Promise.all([waitForStartup(this.page), this.page.goto(url)]);
  }

  control = (role, name) => this.page.getByRole(role, { name: startingWith(name) });
  button = (name) => this.control('button', name);
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  figure = (caption, value) =>
    this.page.getByRole('group', { name: `${caption}: ${value}`, exact: true });
  title = () => this.page.getByRole('heading', { level: 1 });
  options = () => this.control('group', this.texts.game.options).getByRole('button');
  tab = (name) => this.control('tab', name).click();
  stored = (name) =>
    this.page.evaluate(
      (key) => JSON.parse(localStorage[key] ?? localStorage[`${key}.alt`] ?? '{}').data,
      `ossia.${name}`,
    );

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  confirm = (name) =>
    this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

  async startRound(mode, category = this.texts.category.adjectives) {
    await this.tap(this.texts.home.play, mode);
    await this.control('checkbox', category).setChecked(true);
    await this.tap(this.texts.picker.start);
  }

  async question() {
    await expect(this.page.getByRole('timer')).toBeVisible();
    const prompt = await this.title().innerText();
    const relation = (await this.text(this.texts.relation.antonym).count()) ? 'antonym' : 'synonym';
    const options = await this.options().allInnerTexts();
    const homographs = words.filter(({ lemma }) => lemma === prompt);
    const shown = await Promise.all(
      homographs.map(({ pos }) => this.text(this.texts.pos[pos]).count()),
    );
    const word = homographs[shown.indexOf(1)];
    const accepted = acceptedAnswers(word, relation);
    return {
      prompt,
      word,
      relation,
      options,
      accepted,
      right: options.find((option) => accepted.includes(option)),
    };
  }

  async answer(correctly: boolean) {
    const question = await this.question();
    if (question.options.length === 0) await this.type(correctly ? question.accepted[0] : 'zzz');
    else
      await this.options()
        .nth(question.options.findIndex((option) => (option === question.right) === correctly))
        .click();
    return question;
  }

  async type(text: string) {
    await this.control('textbox', this.texts.game.yourAnswer).fill(text);
    await this.tap(this.texts.game.submit);
  }

  proceed = () =>
    this.tap(new RegExp(`^(${this.texts.common.continue}|${this.texts.feedback.seeResults})$`));

  /** `marks` has a + for each right answer and a - for each wrong one. */
  async play(marks: string) {
    const questions = [];
    for (const mark of marks) {
      questions.push(await this.answer(mark === '+'));
      await this.proceed();
    }
    return questions;
  }

  /** Plays a 60-second round to its end. Needs `page.clock.install()`. */
  async race(marks: string) {
    const questions = [];
    await expect(this.page.getByRole('timer')).toBeVisible();
    for (const mark of marks) {
      questions.push(await this.answer(mark === '+'));
      await this.page.clock.fastForward(300);
    }
    await this.page.clock.fastForward(60_000);
    await expect(this.page.getByRole('timer')).toBeHidden();
    return questions;
  }

  /** Stops the page's clocks, which from then on move only when told to. */
  async freezeTime() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 2000);
  }

  /** With time frozen, runs the 3-2-1 so that the round starts exactly now. */
  async sitOutCountdown() {
    for (const count of ['3', '2', '1']) {
      await expect(this.text(count)).toBeVisible();
      await this.page.clock.runFor(750);
    }
    await expect(this.page.getByRole('timer')).toHaveText('60 s');
  }

  setVisible(visible: boolean) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      visible ? 'visible' : 'hidden',
    );
  }

  async setSwitch(group: string, value: string) {
    await this.tap('Dev panel');
    await this.control('radiogroup', group).getByRole('radio', { name: value }).click();
    await this.tap('Close dev panel');
  }

  async shownCode() {
    return this.control('group', this.texts.challenge.code).innerText();
  }

  async enterCode(text: string) {
    await this.tap(this.texts.home.multiplayer, this.texts.enterCode.title);
    await this.control('textbox', this.texts.challenge.code).fill(text);
    await this.tap(this.texts.enterCode.play);
  }

  async importFile(content: string | Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(this.texts.data.import);
    await (
      await chooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
  }

  clipboard = () => this.page.evaluate(() => navigator.clipboard.readText());
}
