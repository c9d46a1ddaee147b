/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';

const BODY_PATH =
  'M250 134c46 0 73 36 77 82 2 22 5 38 5 60 0 70-54 122-126 122S86 346 81 276c-3-46-12-92-27-138-3-11 1-20 12-24l32-13c11-4 21 2 22 14 2 36 4 66 14 94 7 20 31 19 37-3 11-42 38-72 79-72z';
const WING_PATH = 'M128 300q84 34 116-24c0 66-76 82-116 24z';
const EYE_PATH = 'M263 195a13 13 0 1026 0 13 13 0 10-26 0';

interface LogoProps {
  size: number;
  /** `x` and `y` position the logo inside another SVG. */
  x?: number;
  y?: number;
  color?: string;
}

/** The wren, in one colour. */
export function Logo({ size, x, y, color = 'var(--envelope)' }: LogoProps): JSX.Element {
  return (
    <svg
      x={x}
      y={y}
      width={size}
      height={size}
      color={color}
      viewBox="40 85 360 360"
      aria-hidden="true"
    >
      <path d={BODY_PATH + WING_PATH + EYE_PATH} fill="currentColor" fill-rule="evenodd" />
      <path d="M312 178l74 16-66 24z" fill="currentColor" />
      <path
        d="M188 390l-3 36h20M234 388l5 38h20"
        fill="none"
        stroke="currentColor"
        stroke-width="12"
      />
    </svg>
  );
}
