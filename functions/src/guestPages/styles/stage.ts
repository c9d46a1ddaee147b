import { css, DESKTOP_QUERY } from './css';

export const STAGE_STYLES = css`
  :root {
    /* 412px is left for the title, the facts and the answer buttons. */
    --card-height: clamp(260px, 100vh - 412px, min(520px, 112vw));
  }
  @supports (height: 1svh) {
    :root {
      --card-height: clamp(260px, 100svh - 412px, min(520px, 112vw));
    }
  }
  .stage {
    display: grid;
    place-items: center;
    height: calc(var(--card-height) + 84px);
    padding-bottom: 22px;
    overflow: hidden;
    contain: strict;
    background: var(--texture), radial-gradient(circle at 30% 15%, #f8f5ec, var(--backdrop) 75%);
  }
  .scene {
    position: relative;
    width: calc(var(--card-height) / 1.4);
    height: var(--card-height);
  }
  .reverse,
  .card {
    position: absolute;
    inset: 0;
  }
  .envelope {
    position: absolute;
    inset: 22.7% -3.5%;
    border-radius: 4px;
  }
  .envelope > svg {
    position: absolute;
    width: 100%;
    overflow: visible;
    transform-origin: 50% 0;
  }
  .back,
  .front {
    background:
      var(--texture), linear-gradient(150deg, var(--envelope-light), var(--envelope-dark));
    box-shadow:
      0 1px 2px #0004,
      0 16px 26px -12px #0007;
  }
  .back {
    transform: translate(-7%, 20%) rotate(-12deg) scale(0.98);
  }
  .front,
  .overlay {
    z-index: 1;
    opacity: 0;
    pointer-events: none;
  }
  .address {
    position: absolute;
    inset: 33% 7% 19%;
    display: grid;
    place-content: center;
    color: var(--liner);
    font: italic calc(var(--card-height) * var(--font-scale)) / 1.15 var(--script);
    font-synthesis: none;
    text-align: center;
    text-wrap: balance;
  }
  .address.large {
    --font-scale: 0.102;
  }
  .address.medium {
    --font-scale: 0.06;
  }
  .address.small {
    --font-scale: 0.036;
  }
  .card {
    border-radius: 3px;
    background-size: cover;
    box-shadow:
      0 2px 4px #0004,
      0 18px 30px -10px #0007;
    transform: translateX(4%);
  }
  .card img {
    display: block;
    width: 100%;
    height: 100%;
    border-radius: 3px;
  }
  .banner {
    position: absolute;
    inset: 44% -2% auto 6%;
    padding: 10px;
    background: var(--error);
    box-shadow: 0 2px 4px #0004;
    color: #fff;
    font-weight: 600;
    letter-spacing: 0.15em;
    text-align: center;
    text-transform: uppercase;
    transform: rotate(-6deg) scale(1.1);
  }
  @media ${DESKTOP_QUERY} {
    :root {
      --card-height: min(76vh, 47vw, 700px);
    }
    .stage {
      position: fixed;
      inset: 0 42% 0 0;
      height: auto;
      padding: 0;
    }
    .scene {
      left: 5%;
    }
    .back {
      transform: translate(-25%, 22%) rotate(-12deg) scale(0.98);
    }
  }
`;
