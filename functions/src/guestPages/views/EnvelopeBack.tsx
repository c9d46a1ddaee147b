/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { SPRIG_PATH } from '@/functions/src/images/sprigPath';
import { Logo } from './Logo';

function LinerPattern(): JSX.Element {
  return (
    <pattern
      id="liner"
      width="36"
      height="36"
      patternUnits="userSpaceOnUse"
      patternTransform="rotate(28)"
    >
      <path d="M-1-1h38v38H-1z" fill="var(--liner)" />
      <path d={SPRIG_PATH} fill="var(--envelope-light)" />
      <path d={SPRIG_PATH} fill="var(--envelope-light)" transform="rotate(180 18 18)" />
      <path d="M27 9h0M9 27h0" stroke="var(--accent)" stroke-width="4" stroke-linecap="round" />
    </pattern>
  );
}

function Pocket(): JSX.Element {
  return (
    <>
      <path d="M0 0l160 122h30L350 0v247q0 3-3 3H3q-3 0-3-3z" fill="var(--envelope-dark)" />
      <path d="M1 249l152-134q22-16 44 0l152 134z" fill="var(--envelope)" stroke="#fff2" />
    </>
  );
}

/** The parts behind the card: the open flap and the liner. */
export function EnvelopeBack(): JSX.Element {
  return (
    <div class="envelope back" aria-hidden="true">
      <svg class="flap-inner" viewBox="0 0 350 250">
        <LinerPattern />
        <path d="M0 2V-10l152-136q23-18 46 0L350-10V2z" fill="var(--envelope-light)" />
        <path d="M13 2V-6l146-128q16-13 32 0L337-6V2z" fill="url(#liner)" />
      </svg>
      <svg viewBox="0 0 350 250">
        <path d="M13 0h324v160H13z" fill="url(#liner)" />
        <path d="M0 0h350v160H0z" fill="#0001" />
        <Pocket />
      </svg>
    </div>
  );
}

/** The parts that cover the card until it has been drawn out: the pocket and the sealed flap. */
export function EnvelopeOverlay(): JSX.Element {
  return (
    <div class="envelope overlay" aria-hidden="true">
      <svg viewBox="0 0 350 250">
        <Pocket />
      </svg>
      <svg class="flap-outer" viewBox="0 0 350 250">
        <path d="M0 11l152 139q23 18 46 0L350 11z" fill="#0003" />
        <path d="M0 0v10l152 136q23 18 46 0L350 10V0z" fill="var(--envelope-light)" />
        <circle cx="175" cy="148" r="26" fill="#0003" />
        <circle cx="175" cy="146" r="25" fill="var(--accent)" />
        <circle cx="175" cy="146" r="20" fill="#fff5" stroke="#0003" />
        <Logo x={161} y={132} size={28} color="var(--envelope-dark)" />
      </svg>
    </div>
  );
}
