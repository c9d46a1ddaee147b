/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';

const ICON_PATHS = {
  calendar: 'M4 6h16v14H4zM4 10h16M8 3v5M16 3v5',
  pin: 'M12 22s7-7 7-12a7 7 0 00-14 0c0 5 7 12 7 12zM9.5 10a2.5 2.5 0 105 0 2.5 2.5 0 10-5 0',
  check: 'M5 13l5 4 9-10',
  question: 'M8 8.5a4 4 0 116 3.5q-2 1-2 3M12 19.5h0',
  cross: 'M7 7l10 10M17 7L7 17',
  clock: 'M3 12a9 9 0 1018 0 9 9 0 10-18 0M12 7v5l3 2',
  gift: 'M3 8h18v4H3zM5 12v9h14v-9M12 8v13M12 8C10 1 4 4 8 8m4 0c2-7 8-4 4 0',
  minus: 'M6 12h12',
  plus: 'M6 12h12M12 6v12',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }): JSX.Element {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
