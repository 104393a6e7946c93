// The UI kit declares a shortcut with `aria-keyshortcuts`. This module makes the browser act on it.

const OFFSETS_BY_ARROW_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

export function listenToKeyboard(): void {
  // In the capture phase, because TextInput stops the propagation of its key events.
  window.addEventListener('keydown', pressShortcutButton, { capture: true });
  window.addEventListener('keydown', moveFocusInGroup);
  window.addEventListener('pointerover', setTooltip);
}

function formatShortcut(event: KeyboardEvent): string {
  const modifiers = [
    (event.ctrlKey || event.metaKey) && 'Control',
    event.altKey && 'Alt',
    event.shiftKey && 'Shift',
  ];
  // On macOS, Alt turns `key` into another character.
  const key = event.altKey ? event.code.replace(/^Key/, '') : event.key;
  return [...modifiers.filter(Boolean), key].join('+');
}

function pressShortcutButton(event: KeyboardEvent): void {
  const shortcut = formatShortcut(event);
  const isTyping = findTarget(event, 'input, textarea') !== null;
  if (event.repeat || (isTyping && shortcut !== 'Control+Enter')) return;

  const scope = document.querySelector('[role=dialog]') ?? document;
  const button = [...scope.querySelectorAll<HTMLElement>('[aria-keyshortcuts]')].find(
    (element) => element.ariaKeyShortcuts === shortcut && isReachable(element),
  );
  if (!button) return;
  event.preventDefault();
  event.stopPropagation();
  button.click();
}

/** Screens lower in the stack, other tabs and locked content all stay in the document. */
function isReachable(element: HTMLElement): boolean {
  return element.offsetParent !== null && !element.closest('[inert], [aria-hidden=true]');
}

function moveFocusInGroup(event: KeyboardEvent): void {
  const offset = OFFSETS_BY_ARROW_KEY[formatShortcut(event)];
  const group = findTarget(event, '[role=radiogroup], [role=tablist]');
  if (offset === undefined || !group) return;
  const options = [...group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]')];
  const index = options.findIndex((option) => option === event.target);
  event.preventDefault();
  options.at((index + offset) % options.length)?.focus();
}

/** Names a button that shows only an icon, and reveals a button's shortcut. */
function setTooltip(event: PointerEvent): void {
  const button = findTarget(event, 'button[aria-label]');
  if (!button) return;
  const { ariaLabel, ariaKeyShortcuts, textContent } = button;
  if (ariaKeyShortcuts) button.title = `${ariaLabel} (${ariaKeyShortcuts})`;
  else if (textContent === '') button.title = ariaLabel ?? '';
}

function findTarget({ target }: Event, selector: string): HTMLElement | null {
  return target instanceof Element ? target.closest<HTMLElement>(selector) : null;
}
