import {
  getEditCountLimit,
  getInsertionCost,
  getOmissionCost,
  getSubstitutionCost,
  SLIP_COST,
  WRONG_LETTER_COST,
} from './editCosts';
import { findChild, getChildren, type PrefixNode, type PrefixTree } from './prefixTree';
import { removeCaseEnding } from './wordEndings';

export interface PrefixMatch {
  node: PrefixNode;
  editCost: number;
  /** True when the word was matched without its case ending. */
  isStem: boolean;
}

/** Finds the prefixes within a weighted Damerau-Levenshtein distance `maxCost` of `word`. */
export function findPrefixes(tree: PrefixTree, word: string, maxCost: number): PrefixMatch[] {
  const stemLength = removeCaseEnding(word).length;
  const maxEditCount = getEditCountLimit(word.length);
  const matches: PrefixMatch[] = [];

  /** Follows `word` unchanged from `startIndex`, and branches into edits at each letter. */
  function followWord(
    startNode: PrefixNode | undefined,
    startIndex: number,
    editCost: number,
    editCount: number,
  ): void {
    const canEdit = editCost < maxCost && editCount < maxEditCount;
    for (let node = startNode, index = startIndex; node; index += 1) {
      const isWordEnd = index === word.length;
      if (isWordEnd || index === stemLength) matches.push({ node, editCost, isStem: !isWordEnd });
      if (canEdit) tryEdits(node, index, editCost, editCount + 1);
      node = isWordEnd ? undefined : findChild(tree, node, word.charCodeAt(index));
    }
  }

  function tryEdits(node: PrefixNode, index: number, editCost: number, editCount: number): void {
    // Two slips within the first letters would reach most of the tree.
    const costLimit = Math.min(maxCost, WRONG_LETTER_COST + index);
    const children = getChildren(tree, node);
    for (const child of children) {
      const cost = editCost + getOmissionCost(child.letterCode, node.letterCode);
      if (cost <= costLimit) followWord(child, index, cost, editCount);
    }
    if (index === word.length) return;

    const typedCode = word.charCodeAt(index);
    for (const child of children) {
      if (child.letterCode === typedCode) continue;
      const cost = editCost + getSubstitutionCost(typedCode, child.letterCode);
      if (cost <= costLimit) followWord(child, index + 1, cost, editCount);
    }

    const costWithInsertion = editCost + getInsertionCost(typedCode, node.letterCode);
    if (costWithInsertion <= costLimit) followWord(node, index + 1, costWithInsertion, editCount);

    if (editCost + SLIP_COST <= costLimit && index + 1 < word.length) {
      const child = findChild(tree, node, word.charCodeAt(index + 1));
      const transposedNode = child && findChild(tree, child, typedCode);
      followWord(transposedNode, index + 2, editCost + SLIP_COST, editCount);
    }
  }

  followWord(tree.root, 0, 0, 0);
  return matches;
}
