// Each list is in order of precedence, since most user agents also name their relatives.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  Android: /Android/,
  iOS: /iPhone|iPad/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

/** A name that the user can recognise among their devices, such as "Firefox, Windows". */
export function formatBrowserName(userAgent: string): string {
  const names = [BROWSERS, SYSTEMS].map(
    (patterns) => Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0],
  );
  return names.filter(Boolean).join(', ') || 'Browser';
}
