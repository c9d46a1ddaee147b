import { css } from './css';

/** The envelope turns over, its flap opens, and the card is drawn out. All parts share one timeline. */
export const ANIMATION_STYLES = css`
  @media (prefers-reduced-motion: no-preference) {
    .animated :is(.front, .reverse, .back, .overlay, .flap-inner, .flap-outer, .card) {
      animation: var(--keyframes) 2.8s cubic-bezier(0.45, 0, 0.25, 1) backwards;
    }
    .front {
      --keyframes: flip-front;
    }
    .reverse {
      --keyframes: flip-reverse;
    }
    .back {
      --keyframes: move-back;
    }
    .overlay {
      --keyframes: move-overlay;
    }
    .flap-inner {
      --keyframes: open-inner;
    }
    .flap-outer {
      --keyframes: open-outer;
    }
    .card {
      --keyframes: raise-card;
    }
  }
  @keyframes flip-front {
    0%,
    27% {
      opacity: 1;
      transform: perspective(1100px) rotateY(0);
      animation-timing-function: ease-in;
    }
    34% {
      opacity: 1;
    }
    34%,
    to {
      transform: perspective(1100px) rotateY(90deg);
    }
    34.1% {
      opacity: 0;
    }
  }
  @keyframes flip-reverse {
    /* Hiding the reverse keeps it out of the first paint. */
    0%,
    20% {
      visibility: hidden;
    }
    0%,
    34% {
      transform: perspective(1100px) rotateY(-90deg);
      animation-timing-function: ease-out;
    }
    42%,
    to {
      transform: perspective(1100px) rotateY(0);
    }
  }
  @keyframes open-outer {
    0%,
    44% {
      transform: perspective(900px) rotateX(0);
      animation-timing-function: ease-in;
    }
    51%,
    to {
      transform: perspective(900px) rotateX(90deg);
    }
  }
  @keyframes open-inner {
    0%,
    51% {
      transform: perspective(900px) rotateX(-90deg);
      animation-timing-function: ease-out;
    }
    58%,
    to {
      transform: perspective(900px) rotateX(0);
    }
  }
  @keyframes move-back {
    0%,
    43% {
      transform: none;
    }
    60%,
    78% {
      transform: translate(0, 48%);
    }
  }
  @keyframes move-overlay {
    0%,
    43% {
      transform: none;
      opacity: 1;
    }
    60%,
    77% {
      transform: translate(0, 48%);
      opacity: 1;
    }
    77.1%,
    to {
      transform: translate(0, 48%);
      opacity: 0;
    }
  }
  @keyframes raise-card {
    0%,
    43% {
      transform: translateY(0) rotate(-90deg) scale(0.71);
    }
    60% {
      transform: translateY(26.2%) rotate(-90deg) scale(0.71);
    }
    77% {
      transform: translateY(-27%) rotate(-90deg) scale(0.71);
      animation-timing-function: ease-in;
    }
    86% {
      transform: translateY(-8%) rotate(-52deg) scale(0.77);
      animation-timing-function: cubic-bezier(0.2, 0.4, 0.3, 1);
    }
    to {
      transform: translate(4%, 0) rotate(0) scale(1);
    }
  }
`;
