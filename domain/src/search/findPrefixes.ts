import {
  getEditCountLimit,
  getSimilarLetterCodes,
  SILENT_LETTER_CODES,
  SLIP_COST,
  SOUND_COST,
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

interface Traversal {
  tree: PrefixTree;
  word: string;
  stemLength: number;
  maxCost: number;
  matches: PrefixMatch[];
}

/** Follows the word unchanged from `startIndex`, and branches into edits at each letter. */
function followWord(
  traversal: Traversal,
  startNode: PrefixNode | undefined,
  startIndex: number,
  editCost: number,
  remainingEdits: number,
): void {
  const { tree, word, stemLength, maxCost, matches } = traversal;
  const canEdit = editCost < maxCost && remainingEdits > 0;
  for (let node = startNode, index = startIndex; node; index += 1) {
    const isWordEnd = index === word.length;
    if (isWordEnd || index === stemLength) matches.push({ node, editCost, isStem: !isWordEnd });
    if (canEdit) {
      followSoundEdits(traversal, node, index, editCost, remainingEdits - 1);
      followSlips(traversal, node, index, editCost, remainingEdits - 1);
    }
    node = isWordEnd ? undefined : findChild(tree, node, word.charCodeAt(index));
  }
}

function followSoundEdits(
  traversal: Traversal,
  node: PrefixNode,
  index: number,
  editCost: number,
  remainingEdits: number,
): void {
  const { tree, word } = traversal;
  const cost = editCost + SOUND_COST;
  // A doubled or silent letter left out.
  const doubledChild = findChild(tree, node, node.letterCode);
  if (doubledChild) followWord(traversal, doubledChild, index, cost, remainingEdits);
  for (const letterCode of SILENT_LETTER_CODES) {
    const child = findChild(tree, node, letterCode);
    if (child) followWord(traversal, child, index, cost, remainingEdits);
  }
  if (index === word.length) return;

  // A doubled or silent letter added.
  const typedCode = word.charCodeAt(index);
  if (typedCode === node.letterCode || SILENT_LETTER_CODES.includes(typedCode)) {
    followWord(traversal, node, index + 1, cost, remainingEdits);
  }
  for (const letterCode of getSimilarLetterCodes(typedCode)) {
    const child = findChild(tree, node, letterCode);
    if (child) followWord(traversal, child, index + 1, cost, remainingEdits);
  }
}

function followSlips(
  traversal: Traversal,
  node: PrefixNode,
  index: number,
  editCost: number,
  remainingEdits: number,
): void {
  const { tree, word, maxCost } = traversal;
  // Two slips within the first letters would reach most of the tree.
  const costLimit = Math.min(maxCost, WRONG_LETTER_COST + index);

  // A letter left out, or swapped with the next.
  const slipCost = editCost + SLIP_COST;
  if (slipCost > costLimit || index === word.length) return;
  const typedCode = word.charCodeAt(index);
  for (const child of getChildren(tree, node)) {
    if (child.letterCode === typedCode) continue;
    followWord(traversal, child, index, slipCost, remainingEdits);
    if (index + 1 < word.length && child.letterCode === word.charCodeAt(index + 1)) {
      followWord(traversal, findChild(tree, child, typedCode), index + 2, slipCost, remainingEdits);
    }
  }

  // A wrong letter, added or in place of the right one.
  const wrongLetterCost = editCost + WRONG_LETTER_COST;
  if (wrongLetterCost > costLimit) return;
  followWord(traversal, node, index + 1, wrongLetterCost, remainingEdits);
  for (const child of getChildren(tree, node)) {
    if (child.letterCode === typedCode) continue;
    followWord(traversal, child, index + 1, wrongLetterCost, remainingEdits);
  }
}

/** Finds the prefixes within a weighted Damerau-Levenshtein distance `maxCost` of `word`. */
export function findPrefixes(tree: PrefixTree, word: string, maxCost: number): PrefixMatch[] {
  const stemLength = removeCaseEnding(word).length;
  const traversal: Traversal = { tree, word, stemLength, maxCost, matches: [] };
  followWord(traversal, tree.root, 0, 0, getEditCountLimit(word.length));
  return traversal.matches;
}
