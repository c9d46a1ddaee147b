/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Logo } from './Logo';

function getAddressSize({ length }: string): 'large' | 'medium' | 'small' {
  if (length <= 16) return 'large';
  return length <= 40 ? 'medium' : 'small';
}

function Stamp(): JSX.Element {
  return (
    <g transform="translate(279 22) rotate(3)">
      <path
        d="M0 0h48v60H0z"
        fill="var(--paper)"
        stroke="var(--envelope)"
        stroke-width="3.6"
        stroke-dasharray="0 6"
        stroke-linecap="round"
      />
      <path d="M5 5h38v50H5z" fill="var(--backdrop)" />
      <Logo x={8} y={14} size={32} />
    </g>
  );
}

function Postmark(): JSX.Element {
  return (
    <g fill="none" stroke="var(--liner)" opacity=".5">
      <circle cx="262" cy="60" r="21" />
      <circle cx="262" cy="60" r="17" stroke-dasharray="1 3" />
      <path d="M186 52q9-5 17 0t17 0 17 0M186 60q9-5 17 0t17 0 17 0M186 68q9-5 17 0t17 0 17 0" />
    </g>
  );
}

export function EnvelopeFront({ address }: { address: string }): JSX.Element {
  return (
    <div class="envelope front" aria-hidden="true">
      <svg viewBox="0 0 350 250">
        <path
          d="M10 10h330v230H10zM125 208h40m20 0h40M175 204l4 4-4 4-4-4z"
          fill="none"
          stroke="var(--liner)"
          stroke-width=".7"
          opacity=".6"
        />
        <Stamp />
        <Postmark />
      </svg>
      <p class={`address ${getAddressSize(address)}`} dir="auto">
        {address}
      </p>
    </div>
  );
}
