/** Keyboard shortcuts of the browser app, in the syntax of `aria-keyshortcuts`. */
export const shortcuts = {
  back: 'Escape',
  send: 'Control+Enter',
  reply: 'Alt+R',
  openImages: 'Alt+I',
  nextCase: 'Alt+N',
  previousPhoto: 'ArrowLeft',
  nextPhoto: 'ArrowRight',
} as const;

export type Shortcut = (typeof shortcuts)[keyof typeof shortcuts];
