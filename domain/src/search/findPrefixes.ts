import { getInsertionCost, getOmissionCost, getSubstitutionCost, SLIP_COST } from './editCosts';
import { getChildren, type PrefixNode, type PrefixTree } from './prefixTree';
import { removeCaseEnding } from './wordEndings';

export interface PrefixMatch {
  node: PrefixNode;
  editCost: number;
  /** True when the word was matched without its case ending. */
  isStem: boolean;
}

function findChild(tree: PrefixTree, node: PrefixNode, letterCode: number): PrefixNode | undefined {
  return getChildren(tree, node).find((child) => child.letterCode === letterCode);
}

/** Finds the prefixes within a weighted Damerau-Levenshtein distance `maxCost` of `word`. */
export function findPrefixes(tree: PrefixTree, word: string, maxCost: number): PrefixMatch[] {
  const stemLength = removeCaseEnding(word).length;
  const matches: PrefixMatch[] = [];

  function visitNode(node: PrefixNode, index: number, editCost: number): void {
    if (index === word.length) {
      matches.push({ node, editCost, isStem: false });
    } else if (index === stemLength) {
      matches.push({ node, editCost, isStem: true });
    }
    const children = getChildren(tree, node);
    if (editCost < maxCost) {
      for (const child of children) {
        const cost = editCost + getOmissionCost(child.letterCode, node.letterCode);
        if (cost <= maxCost) visitNode(child, index, cost);
      }
    }
    if (index === word.length) return;

    const typedCode = word.charCodeAt(index);
    for (const child of children) {
      const cost = editCost + getSubstitutionCost(typedCode, child.letterCode);
      if (cost <= maxCost) visitNode(child, index + 1, cost);
    }

    const costWithInsertion = editCost + getInsertionCost(typedCode, node.letterCode);
    if (costWithInsertion <= maxCost) visitNode(node, index + 1, costWithInsertion);

    if (editCost + SLIP_COST <= maxCost && index + 1 < word.length) {
      const child = findChild(tree, node, word.charCodeAt(index + 1));
      const transposedNode = child && findChild(tree, child, typedCode);
      if (transposedNode) visitNode(transposedNode, index + 2, editCost + SLIP_COST);
    }
  }

  visitNode(tree.root, 0, 0);
  return matches;
}
