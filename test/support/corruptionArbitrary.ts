import * as fc from 'fast-check';

function countNodes(json: string) {
  let nodeCount = 0;
  JSON.parse(json, () => nodeCount++);
  return nodeCount;
}

/** Replaces the value at `nodeIndex`, counted in parse order. `undefined` deletes it. */
function replaceNode(json: string, nodeIndex: number, replacement: unknown) {
  let index = 0;
  const data = JSON.parse(json, (_key, value) => (index++ === nodeIndex ? replacement : value));
  return JSON.stringify(data) ?? '';
}

/** Generates `json` truncated, with one character replaced, or with one value replaced. */
export function createCorruptionArbitrary(json: string) {
  const offsetArbitrary = fc.nat(json.length - 1);
  const valueArbitrary = fc.oneof(
    fc.constantFrom(undefined, null, -1, 0, 0.5, 1e300, '', [], {}),
    fc.jsonValue({ maxDepth: 2 }),
  );
  return fc.oneof(
    offsetArbitrary.map((offset) => json.slice(0, offset)),
    fc
      .tuple(offsetArbitrary, fc.string({ maxLength: 1 }))
      .map(([offset, character]) => json.slice(0, offset) + character + json.slice(offset + 1)),
    fc
      .tuple(fc.nat(countNodes(json) - 1), valueArbitrary)
      .map(([nodeIndex, value]) => replaceNode(json, nodeIndex, value)),
  );
}
