import { css } from './css';

/** A translucent 40 × 40 tile of paper grain. */
const TEXTURE_URI =
  'data:image/webp;base64,UklGRgIBAABXRUJQVlA4TPYAAAAvJ8AJEA8w//M//wrSNmBhuxP4BdwAAAg2cW3btm3btm3btm1jsm3btm39EdH/oKKjWjNU8zgNvwiMLZWpooYyilWOvZwP0H41033x88TiCJg8VIb7Vw7I99f3I2Eadv1AJh9lUuu/8eSjDZ3+O9p3fCLgEeiSt7F7owjQXvTQe37NAgpOJ8wsbHcuZQ6lKwsB8l1dXUhng30Ff2sd4I3Kd7+4Q1k47dEpIYg5R3iV9K7V1Lvy4RzrtU1L9dPCcWTGU5EXWM7C+SrWVxMDbkWOwhLQbSQp8QdkVxKVaj4MPmvFRcC5XXd8ziXG5iP+4O7Bc2uRwwc=';

export const BASE_STYLES = css`
  :root {
    color-scheme: only light;
    --serif: ui-serif, P052, Palatino, 'Palatino Linotype', serif;
    /* The calligraphic fonts of Apple systems, Linux, Windows and Android. */
    --script: 'Snell Roundhand', Z003, Gabriola, cursive;
    --texture: url(${TEXTURE_URI}) 0 0 / 40px;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    display: flex;
    flex-direction: column;
    min-height: 100vh;
    background: var(--paper);
    color: var(--text);
    font:
      1rem / 1.45 -apple-system,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  legend {
    padding: 0;
    font: 1.375rem / 1.25 var(--serif);
  }
  h1 {
    font-size: 1.6875rem;
    line-height: 1.2;
    letter-spacing: -0.015em;
    text-align: center;
    text-wrap: balance;
  }
  small {
    display: block;
    color: var(--muted);
    font-size: 0.875rem;
  }
  ul,
  fieldset {
    min-width: 0;
    padding: 0;
    border: 0;
    list-style: none;
  }
  button,
  input,
  textarea {
    color: inherit;
    font: inherit;
  }
  a,
  button,
  summary {
    color: var(--envelope);
    cursor: pointer;
    touch-action: manipulation;
  }
  :is(a, button, summary, .choice):active {
    opacity: 0.75;
  }
  :focus-visible,
  .choice :focus-visible + span {
    outline: 2px solid var(--envelope);
    outline-offset: 2px;
  }
  .link {
    display: inline-block;
    flex: none;
    font-size: 0.875rem;
    line-height: 44px;
    text-decoration: underline;
    text-underline-offset: 3px;
  }
  .row {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 52px;
  }
  .row > div,
  .row > label {
    flex: 1;
  }
  .icon {
    flex: none;
    width: 22px;
    height: 22px;
    fill: none;
    stroke: var(--envelope);
    stroke-width: 1.6;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .visually-hidden {
    position: absolute;
    clip-path: inset(50%);
  }
`;
