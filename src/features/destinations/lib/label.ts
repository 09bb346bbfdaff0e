export const MAX_LABEL_LENGTH = 40;

export type LabelError = 'empty' | 'tooLong' | 'duplicate';

/** Composes accents, because some keyboards and pasted text spell "é" as two code points. */
function normalizeLabel(text: string): string {
  return text.normalize('NFC').trim();
}

/** Counts code points, so that an emoji is not two characters. */
export function getLabelLength(text: string): number {
  return [...normalizeLabel(text)].length;
}

/** Compared here because SQLite's NOCASE folds only ASCII, and would accept "École" and "école". */
function isDuplicateLabel(text: string, otherLabels: string[]): boolean {
  const toComparable = (label: string) => normalizeLabel(label).toLowerCase();
  return otherLabels.map(toComparable).includes(toComparable(text));
}

export function getLabelError(text: string, otherLabels: string[]): LabelError | null {
  const length = getLabelLength(text);
  if (length === 0) return 'empty';
  if (length > MAX_LABEL_LENGTH) return 'tooLong';
  return isDuplicateLabel(text, otherLabels) ? 'duplicate' : null;
}

function truncateLabel(label: string, maxLength: number): string {
  const characters = [...label];
  if (characters.length <= maxLength) return label;
  const prefix = characters.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/** Returns `text` trimmed, and shortened or numbered ("Work (2)") only if it must be. */
export function createValidLabel(text: string, otherLabels: string[]): string {
  const baseLabel = normalizeLabel(text);
  if (baseLabel === '') throw new RangeError('text must contain a non-whitespace character');

  let label = truncateLabel(baseLabel, MAX_LABEL_LENGTH);
  for (let copyNumber = 2; isDuplicateLabel(label, otherLabels); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    label = truncateLabel(baseLabel, MAX_LABEL_LENGTH - suffix.length) + suffix;
  }
  return label;
}
