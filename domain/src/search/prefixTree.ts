/** The entries at indexes `start` to `end` (exclusive) share the first `depth` letters of their keys. */
export interface PrefixNode {
  /** The UTF-16 code of the last shared letter. */
  letterCode: number;
  depth: number;
  start: number;
  end: number;
  /** Parallel to `children`. */
  childLetterCodes: number[];
  /** A Bloom filter of `childLetterCodes`, which rejects most lookups without reading them. */
  childLetterMask: number;
  children: PrefixNode[] | undefined;
}

/** A trie over sorted entries. Nodes are created on first use: most of a full trie is never visited. */
export interface PrefixTree<Entry extends { key: string } = { key: string }> {
  entries: Entry[];
  root: PrefixNode;
}

export function compareByCodeUnits(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function getLetterBit(letterCode: number): number {
  return 1 << (letterCode & 31);
}

function createNode(
  entries: PrefixTree['entries'],
  depth: number,
  start: number,
  end: number,
): PrefixNode {
  const childLetterCodes: number[] = [];
  for (const { key } of entries.slice(start, end)) {
    if (key.length > depth && key.charCodeAt(depth) !== childLetterCodes.at(-1)) {
      childLetterCodes.push(key.charCodeAt(depth));
    }
  }
  const childLetterMask = childLetterCodes.reduce((mask, code) => mask | getLetterBit(code), 0);
  const letterCode = depth === 0 ? 0 : entries[start].key.charCodeAt(depth - 1);
  return { letterCode, depth, start, end, childLetterCodes, childLetterMask, children: undefined };
}

function createChildren({ entries }: PrefixTree, parent: PrefixNode): PrefixNode[] {
  const children: PrefixNode[] = [];
  let start = parent.start;
  for (let end = start + 1; end <= parent.end; end += 1) {
    const letter = entries[start].key.charAt(parent.depth);
    if (end < parent.end && entries[end].key.charAt(parent.depth) === letter) continue;
    if (letter !== '') children.push(createNode(entries, parent.depth + 1, start, end));
    start = end;
  }
  return children;
}

export function createPrefixTree<Entry extends { key: string }>(
  unsortedEntries: Entry[],
): PrefixTree<Entry> {
  const entries = [...unsortedEntries].sort((left, right) =>
    compareByCodeUnits(left.key, right.key),
  );
  return { entries, root: createNode(entries, 0, 0, entries.length) };
}

export function getChildren(tree: PrefixTree, node: PrefixNode): PrefixNode[] {
  node.children ??= createChildren(tree, node);
  return node.children;
}

export function findChild(
  tree: PrefixTree,
  node: PrefixNode,
  letterCode: number,
): PrefixNode | undefined {
  if ((node.childLetterMask & getLetterBit(letterCode)) === 0) return undefined;
  const children = getChildren(tree, node);
  const index = node.childLetterCodes.indexOf(letterCode);
  return index < 0 ? undefined : children[index];
}
