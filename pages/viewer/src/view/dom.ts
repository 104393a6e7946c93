export function getElement<Type extends Element = HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): Type {
  const element = parent.querySelector<Type>(selector);
  if (!element) throw new Error(`No element matches "${selector}"`);
  return element;
}

/** Leaves equal text alone, so that a screen reader does not announce it again. */
export function setText(element: Element, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}

export function setAttributes(
  element: Element,
  attributes: Record<string, string | number | boolean>,
): void {
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, String(value));
}

export function joinParts(parts: (string | false | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
