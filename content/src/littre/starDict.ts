export interface StarDictRecord {
  /** Every index key that leads to the record. */
  keys: string[];
  markup: string;
}

const LOCATION_BYTE_COUNT = 8;

/** Reads a StarDict 2.4 index and its decompressed data, in the order of the data. */
export function readStarDictRecords(index: Buffer, data: Buffer): StarDictRecord[] {
  const recordsByOffset = new Map<number, StarDictRecord>();
  let cursor = 0;
  while (cursor < index.length) {
    const keyEnd = index.indexOf(0, cursor);
    const offset = index.readUInt32BE(keyEnd + 1);
    const size = index.readUInt32BE(keyEnd + 5);
    const record = recordsByOffset.get(offset) ?? {
      keys: [],
      markup: data.toString('utf8', offset, offset + size),
    };
    record.keys.push(index.toString('utf8', cursor, keyEnd));
    recordsByOffset.set(offset, record);
    cursor = keyEnd + 1 + LOCATION_BYTE_COUNT;
  }
  return [...recordsByOffset].sort(([a], [b]) => a - b).map(([, record]) => record);
}
