/** "pass": a line to a later member. "branch" and "last": the member's own elbow, continued or not. */
export type Connector = 'none' | 'pass' | 'branch' | 'last';

/** Returns, for each member in depth-first order, one connector for each level of its indentation. */
export function createConnectors(depths: number[]): Connector[][] {
  // Walking backwards tells, for each level, whether a sibling follows.
  let hasNextSibling: boolean[] = [];
  return [...depths]
    .reverse()
    .map((depth) => {
      const connectors = Array.from({ length: depth }, (_, level): Connector => {
        if (level === depth - 1) return hasNextSibling[level] ? 'branch' : 'last';
        return hasNextSibling[level] ? 'pass' : 'none';
      });
      hasNextSibling = connectors.map((connector) => connector !== 'none');
      return connectors;
    })
    .reverse();
}
