/** Formats with the two largest units, such as "45 s", "3 min 20 s", "2 h" or "1 d 4 h". */
export function formatDelay(totalSeconds: number, dayUnit: string): string {
  const parts = [
    { unit: dayUnit, count: Math.floor(totalSeconds / 86_400) },
    { unit: 'h', count: Math.floor(totalSeconds / 3600) % 24 },
    { unit: 'min', count: Math.floor(totalSeconds / 60) % 60 },
    { unit: 's', count: totalSeconds % 60 },
  ];
  const firstIndex = parts.findIndex(({ count }) => count > 0);
  if (firstIndex === -1) return '0 s';
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(' ');
}
