import range from 'lodash/range';
import { FakeSyncClient } from '../../../../test/FakeSyncClient';
import { DAY_MS, MINUTE_MS, TEST_EMAIL, TestDevice } from '../../../../test/TestDevice';
import { SyncError } from '../../../api';

const STEP_COUNT = 36;
const WORD_IDS = range(5);
const CLOCK_SKEWS_MS = [
  0,
  -2 * MINUTE_MS,
  4 * MINUTE_MS,
  90 * MINUTE_MS,
  400 * DAY_MS,
  -40 * DAY_MS,
];
const CLOCK_JUMP_MS = 3 * 60 * MINUTE_MS;
/** The server accepts a clock 5 minutes ahead, so closer edits of two devices have no known order. */
const ORDERING_MARGIN_MS = 5 * MINUTE_MS + 1000;

interface Edit {
  device: TestDevice;
  refId: number;
  isDeletion: boolean;
  /** The true time, which no device sees. */
  time: number;
  /** How far the device's clock had jumped since its last complete sync. */
  clockErrorMs: number;
  /** For an addition that was pending at a purge, the time of that purge. */
  pendingAtPurge?: number;
}

/** A Lehmer generator. The multiplication spreads consecutive seeds apart. */
function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (Math.imul(seed, 0x9e3779b1) >>> 1) % modulus || 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/** One seeded history of three devices on one account. */
export class Simulation {
  readonly eventCounts = { lostResponses: 0, kills: 0, gaps: 0, resets: 0, restamps: 0 };
  private readonly random: () => number;
  private readonly edits: Edit[] = [];
  private readonly clockErrors = new Map<TestDevice, number>();
  private now = Date.parse('2026-01-01T00:00:00Z');
  private readonly client = new FakeSyncClient(() => this.now);
  private readonly devices = range(3).map(() => new TestDevice(this.client, () => this.now));

  constructor(seed: number) {
    this.random = createRandom(seed);
    this.client.limits.pageSize = 2;
  }

  /** Returns a description of each violated invariant. */
  async runHistory(): Promise<string[]> {
    for (const device of this.devices) {
      device.clockSkewMs = this.pickItem(CLOCK_SKEWS_MS);
      await (await device.launch()).signIn();
    }
    for (let step = 0; step < STEP_COUNT; step++) await this.runStep(this.pickItem(this.devices));
    for (const device of [...this.devices, ...this.devices]) await device.runSync();
    const violations = await this.findViolations();
    for (const device of this.devices) await device.close();
    return violations;
  }

  private pickItem<Item>(items: Item[]): Item {
    return items[Math.floor(this.random() * items.length)]!;
  }

  private async runStep(device: TestDevice) {
    this.now += this.pickItem([1000, 11 * MINUTE_MS, 11 * MINUTE_MS, DAY_MS / 4]);
    const draw = this.random();
    if (draw < 0.45) await this.toggleWord(device);
    else if (draw < 0.77) await this.runFaultySync(device);
    else if (draw < 0.84) await this.killDuringSync(device);
    else if (draw < 0.94) await this.restartWithFasterClock(device);
    else await this.skipPastPurge();
  }

  private async toggleWord(device: TestDevice) {
    const refId = this.pickItem(WORD_IDS);
    const isDeletion = (await device.listWordIds()).includes(refId);
    await (isDeletion ? device.deleteWord(refId) : device.addWord(refId));
    const clockErrorMs = this.clockErrors.get(device) ?? 0;
    this.edits.push({ device, refId, isDeletion, time: this.now, clockErrorMs });
  }

  private async runFaultySync(device: TestDevice) {
    this.client.interceptor = async (_name, respond) => {
      const draw = this.random();
      if (draw < 0.08) throw new SyncError('network', 'Lost request');
      const response = respond();
      const text = JSON.stringify(response);
      if (text.includes('"reset":true')) this.eventCounts.resets++;
      if (text.includes('clockAhead')) this.eventCounts.restamps++;
      if (draw < 0.22) {
        this.eventCounts.lostResponses++;
        throw new SyncError('network', 'Lost response');
      }
      if (draw < 0.36) await this.toggleWord(device);
      return response;
    };
    await device.runSync();
    this.client.interceptor = null;
    if (device.state.failure === null) this.clockErrors.delete(device);
  }

  private async killDuringSync(device: TestDevice) {
    let remainingStatementCount = this.pickItem(range(12));
    device.shouldFailStatement = () => remainingStatementCount-- <= 0;
    await device.runSync();
    if (remainingStatementCount < 0) this.eventCounts.kills++;
    await device.launch();
  }

  private async restartWithFasterClock(device: TestDevice) {
    // A pending edit's true time cannot be recovered across a change of clock.
    if ((await device.listPending()).length === 0) {
      device.clockSkewMs += CLOCK_JUMP_MS;
      this.clockErrors.set(device, (this.clockErrors.get(device) ?? 0) + CLOCK_JUMP_MS);
    }
    await device.launch();
  }

  private async skipPastPurge() {
    this.eventCounts.gaps++;
    this.now += 35 * DAY_MS;
    this.client.getAccount(TEST_EMAIL).purgeTombstones(this.now);
    for (const device of this.devices) {
      for (const { refId, deleted } of await device.listPending()) {
        const edit = this.edits.filter((it) => it.device === device && it.refId === refId).at(-1);
        if (edit && !deleted) edit.pendingAtPurge = this.now;
      }
    }
  }

  /** The edits of a word that no later edit certainly supersedes. */
  private listPossibleWinners(refId: number): Edit[] {
    const edits = this.edits.filter((edit) => edit.refId === refId);
    return edits.filter((edit, index) =>
      edits.slice(index + 1).every((laterEdit) => {
        if (laterEdit.device === edit.device) return false;
        // The one documented loss: an addition pending for over 30 days outlives a deletion.
        const isPurged = laterEdit.time < (edit.pendingAtPurge ?? 0);
        return isPurged || laterEdit.time - edit.time < ORDERING_MARGIN_MS + edit.clockErrorMs;
      }),
    );
  }

  private async findViolations(): Promise<string[]> {
    const violations: string[] = [];
    const favorites = this.client.getAccount(TEST_EMAIL).listFavorites();
    const serverIds = favorites.map(({ refId }) => refId).sort();
    for (const [index, device] of this.devices.entries()) {
      const deviceIds = await device.listWordIds();
      if (String(deviceIds) !== String(serverIds))
        violations.push(`device ${index} has [${deviceIds}]; the server has [${serverIds}]`);
      if ((await device.listPending()).length > 0)
        violations.push(`device ${index} has pending rows`);
    }
    for (const refId of WORD_IDS) {
      const winners = this.listPossibleWinners(refId);
      const isDeleted = !serverIds.includes(refId);
      if (winners.length > 0 && !winners.some(({ isDeletion }) => isDeletion === isDeleted))
        violations.push(`the newest edit of word ${refId} was lost`);
    }
    return violations;
  }
}
