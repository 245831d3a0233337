import { Simulation } from './simulation';

const HISTORY_COUNT = 1000;
const TIMEOUT_MS = 300_000;

test(
  'in 1,000 seeded histories three devices agree, and only a newer edit supersedes an edit',
  async () => {
    const violations: string[] = [];
    const eventTotals = new Map<string, number>();
    for (let seed = 1; seed <= HISTORY_COUNT; seed++) {
      const simulation = new Simulation(seed);
      violations.push(...(await simulation.runHistory()).map((text) => `seed ${seed}: ${text}`));
      for (const [name, count] of Object.entries(simulation.eventCounts))
        eventTotals.set(name, (eventTotals.get(name) ?? 0) + count);
    }
    expect(violations).toEqual([]);
    // Each kind of fault must really have happened.
    expect([...eventTotals].filter(([, count]) => count < HISTORY_COUNT / 4)).toEqual([]);
  },
  TIMEOUT_MS,
);
