import { randomUUID } from 'node:crypto';
import { SCENARIO_EVENT, type Scenario } from '@lutrin/dev/preview/scenario';
import type { Locator, Page } from '@playwright/test';

/** Drives one simulated device as a user would. */
export class AppDriver {
  private readonly deviceId = randomUUID();

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
  ) {}

  /** Starts the app, or restarts it on the same user database. `link` is a `lutrin://` path. */
  async launch(scenario: Scenario = {}, link = ''): Promise<void> {
    await this.page.addInitScript(
      ([deviceId, initialScenario]) => {
        if (location.protocol === 'http:') localStorage.setItem('lutrin-device-id', deviceId);
        globalThis.lutrinScenario = initialScenario;
      },
      [this.deviceId, scenario] as const,
    );
    await this.page.goto('about:blank');
    await this.page.goto(`${this.previewUrl}/#${link}`);
    if (!scenario.launch) await this.getTab('Dictionnaires').waitFor();
  }

  async updateScenario(change: Scenario): Promise<void> {
    await this.page.evaluate(
      ([eventName, scenario]) => {
        globalThis.lutrinScenario = { ...globalThis.lutrinScenario, ...scenario };
        window.dispatchEvent(new Event(eventName));
      },
      [SCENARIO_EVENT, change] as const,
    );
  }

  /** Writes to the user database without invalidating the app's queries. Launch again afterwards. */
  async executeUserSql(sql: string): Promise<void> {
    const data = { method: 'executeScript', sql };
    await this.page.request.post(`${this.previewUrl}/databases/user/${this.deviceId}`, {
      data,
      failOnStatusCode: true,
    });
  }

  async queryContent<Row>(sql: string, parameters: (string | number)[]): Promise<Row[]> {
    const data = { method: 'getAll', sql, parameters };
    return (await this.page.request.post(`${this.previewUrl}/databases/content`, { data })).json();
  }

  /** Shrinks the page by what a keyboard hides above the tab bar, since the browser shows none. */
  async reserveKeyboardSpace(): Promise<void> {
    const { width, height } = this.page.viewportSize() ?? { width: 0, height: 0 };
    const keyboardHeight = width > height ? 0.3 * height : Math.min(300, 0.32 * height);
    await this.page
      .locator('#root')
      .evaluate(
        (root, maxHeight) => (root.style.maxHeight = `${maxHeight}px`),
        height - keyboardHeight,
      );
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTab(name: string | RegExp): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  /** The dictionary or article in front; its neighbours are mounted too. */
  getCurrentPage(): Locator {
    return this.page.getByTestId('current-page').filter({ visible: true }).last();
  }

  async search(query: string): Promise<void> {
    await this.page.getByRole('searchbox', { name: 'Rechercher un mot' }).fill(query);
  }

  async openWord(word: string): Promise<void> {
    await this.search(word);
    await this.getButton(new RegExp(`^${word}(,| →)`))
      .first()
      .click();
    await this.getButton(/^Définitions · /).waitFor();
  }

  /** `dictionary` is the French name on the Summary's card. */
  async openDictionary(word: string, dictionary: string): Promise<void> {
    await this.openWord(word);
    await this.getButton(new RegExp(`^${dictionary} · `)).click();
    await this.getCurrentPage()
      .getByRole('link', { name: /^Source/ })
      .waitFor({ state: 'attached' });
  }

  /** Drags across `target` and holds, so that the caller decides when to release the mouse. */
  async drag(target: Locator, direction: 'left' | 'right', widthFraction = 0.7): Promise<void> {
    const box = await target.boundingBox();
    if (!box) throw new Error(`Cannot drag on the invisible element ${target.toString()}`);
    const sign = direction === 'left' ? -1 : 1;
    const startX = box.x + box.width * (0.5 - sign * 0.35);
    const y = box.y + box.height / 2;
    await this.page.mouse.move(startX, y);
    await this.page.mouse.down();
    await this.page.mouse.move(startX + sign * box.width * widthFraction, y, { steps: 12 });
  }

  async swipe(target: Locator, direction: 'left' | 'right'): Promise<void> {
    await this.drag(target, direction);
    await this.page.mouse.up();
  }
}
