import { css, DESKTOP_QUERY } from './css';

export const CONTENT_STYLES = css`
  main {
    flex: 1;
  }
  .content {
    position: relative;
    margin-top: -22px;
    padding: 20px max(20px, 50% - 260px) 0;
    border-radius: 22px 22px 0 0;
    background: var(--paper);
  }
  h1.long {
    font-size: 1.375rem;
  }
  .facts {
    margin: 8px 0 10px;
    line-height: 1.3;
  }
  .facts .row {
    padding: 4px 0;
  }
  .facts [dir] {
    text-align: left;
  }
  .menu {
    position: relative;
    flex: none;
  }
  .menu ::-webkit-details-marker {
    display: none;
  }
  .menu div {
    position: absolute;
    z-index: 1;
    right: 0;
    padding: 6px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: #fff;
    box-shadow: 0 16px 26px -12px #0007;
  }
  .menu a {
    display: block;
    padding: 0 14px;
    border-radius: 12px;
    line-height: 44px;
    text-decoration: none;
    white-space: nowrap;
  }
  .menu a:hover {
    background: var(--tint);
  }
  section {
    padding: 26px 0;
    border-top: 1px solid var(--border);
  }
  .prose,
  .quote {
    white-space: pre-line;
    /* Each line takes its direction from its own text. */
    unicode-bidi: plaintext;
  }
  .prose {
    margin-top: 10px;
    font: 1.125rem / 1.55 var(--serif);
  }
  .note {
    color: var(--envelope);
    font-style: italic;
  }
  footer {
    padding: 24px 20px 14px;
    background: var(--tint);
    text-align: center;
  }
  @media (max-width: 359px) {
    .facts .row {
      gap: 8px;
      font-size: 0.9375rem;
    }
    .facts .link,
    .facts small {
      font-size: 0.8125rem;
    }
  }
  @media ${DESKTOP_QUERY} {
    body {
      padding-left: 58%;
    }
    .content {
      margin: 0;
      padding: 8vh max(48px, 50% - 260px) 0;
    }
    h1 {
      font-size: 2.75rem;
      line-height: 1.1;
    }
    h1.long {
      font-size: 2rem;
    }
    h1,
    legend {
      text-align: left;
    }
    .facts {
      margin: 22px 0;
    }
  }
`;
