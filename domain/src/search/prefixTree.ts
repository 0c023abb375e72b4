/** The keys at indexes `start` to `end` (exclusive) share their first `depth` letters. */
export interface PrefixNode {
  /** The UTF-16 code of the last shared letter. */
  letterCode: number;
  depth: number;
  start: number;
  end: number;
  children: PrefixNode[] | undefined;
}

/** A trie over sorted keys. Nodes are created on first use: most of a full trie is never visited. */
export interface PrefixTree {
  sortedKeys: string[];
  root: PrefixNode;
}

export function createPrefixTree(sortedKeys: string[]): PrefixTree {
  const root = { letterCode: 0, depth: 0, start: 0, end: sortedKeys.length, children: undefined };
  return { sortedKeys, root };
}

function createChildren(sortedKeys: string[], parent: PrefixNode): PrefixNode[] {
  const children: PrefixNode[] = [];
  const depth = parent.depth + 1;
  let child: PrefixNode | undefined;
  for (let index = parent.start; index < parent.end; index += 1) {
    if (sortedKeys[index].length < depth) continue;
    const letterCode = sortedKeys[index].charCodeAt(parent.depth);
    if (child?.letterCode !== letterCode) {
      child = { letterCode, depth, start: index, end: index, children: undefined };
      children.push(child);
    }
    child.end = index + 1;
  }
  return children;
}

export function getChildren(tree: PrefixTree, node: PrefixNode): PrefixNode[] {
  node.children ??= createChildren(tree.sortedKeys, node);
  return node.children;
}

export function findChild(
  tree: PrefixTree,
  node: PrefixNode,
  letterCode: number,
): PrefixNode | undefined {
  return getChildren(tree, node).find((child) => child.letterCode === letterCode);
}
