export function getElement(selector: string, root: ParentNode = document): HTMLElement {
  const element = root.querySelector<HTMLElement>(selector);
  if (!element) throw new Error(`No element matches selector=${selector}`);
  return element;
}

/** Leaves equal content untouched, which keeps its focus and text selection. */
export function syncContent(target: Element, source: Element): void {
  if (target.innerHTML !== source.innerHTML) target.replaceChildren(...source.childNodes);
}
