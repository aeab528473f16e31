/** "Ana", "Ana and Ben", "Ana, Ben and 4 others". Hermes has no `Intl.ListFormat`. */
export function listNames(names: string[], total = names.length): string {
  const others = total - names.length;
  const parts = others > 0 ? [...names, counted(others, 'other')] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}
