import { clsx } from 'clsx';

/** Selects styles by name: `joinStyles(styles, 'chip', { selected: isSelected })`. */
export function joinStyles<Styles extends object>(
  styles: Styles,
  ...names: ((keyof Styles & string) | Partial<Record<keyof Styles, boolean>>)[]
): Styles[keyof Styles][] {
  return clsx(names)
    .split(' ')
    .map((name) => styles[name as keyof Styles]);
}
