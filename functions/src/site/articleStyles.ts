import { css, DESKTOP_QUERY } from '@/functions/src/guestPages/styles/css';

export const ARTICLE_STYLES = css`
  :root {
    color-scheme: light dark;
    --gutter: max(16px, 50% - 360px);
    --inset: 20px;
    --page: linear-gradient(#f0f0ff 70%, #e9e6ff);
    --tint: #ddd4fb;
    --on-primary: #fff;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: linear-gradient(#0b0b0f, #1b0033 70%, #3e1d73);
      --envelope: #b18aff;
      --envelope-light: #5a3fbb;
      --envelope-dark: #331a70;
      --paper: #231a38;
      --tint: #35245e;
      --border: #392e55;
      --text: #fefefe;
      --muted: #bbb4cf;
      --on-primary: #1e1630;
    }
  }
  body {
    background: var(--page), var(--paper);
    line-height: 1.55;
  }
  h1,
  h2 {
    font-family: inherit;
    font-weight: 700;
    letter-spacing: -0.02em;
    text-align: start;
  }
  h1 {
    margin-top: 28px;
    font-size: 2rem;
  }
  h2 {
    font-size: 1.125rem;
  }
  header {
    padding: 24px calc(var(--gutter) + var(--inset)) 56px;
    background: linear-gradient(135deg, var(--envelope-light), var(--envelope-dark));
    color: #fff;
  }
  .brand {
    display: flex;
    align-items: center;
    gap: 8px;
    font-size: 1.125rem;
    font-weight: 700;
  }
  .summary {
    margin-top: 8px;
    font-size: 1.0625rem;
  }
  nav {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 20px;
  }
  nav a {
    padding: 0 16px;
    border-radius: 22px;
    background: #1e16303d;
    color: #fff;
    font-size: 0.875rem;
    font-weight: 600;
    line-height: 44px;
    text-decoration: none;
  }
  nav a:focus-visible {
    outline-color: #fff;
  }
  nav [aria-current] {
    background: #fff;
    color: var(--envelope-dark);
  }
  main {
    flex: 1;
    margin-top: -32px;
    padding: 0 var(--gutter);
  }
  main p {
    margin-top: 8px;
    color: var(--muted);
  }
  article,
  .contact {
    padding: 24px var(--inset);
    border-radius: 24px;
  }
  article {
    background: var(--paper);
    box-shadow: 0 2px 10px #3e1d730d;
  }
  article section + section {
    margin-top: 20px;
    padding-top: 20px;
    border-top: 1px solid var(--border);
  }
  .contact {
    margin-top: 16px;
    background: linear-gradient(120deg, var(--tint), var(--paper));
  }
  .contact a {
    display: inline-block;
    margin-top: 16px;
    padding: 12px 20px;
    border-radius: 16px;
    background: var(--envelope);
    color: var(--on-primary);
    font-weight: 600;
    text-decoration: none;
  }
  footer {
    display: grid;
    gap: 8px;
    padding: 24px calc(var(--gutter) + var(--inset)) 40px;
  }
  footer a {
    color: inherit;
  }
  @media ${DESKTOP_QUERY} {
    :root {
      --inset: 48px;
    }
    h1 {
      margin-top: 48px;
      font-size: 2.75rem;
    }
    article,
    .contact {
      padding-block: 40px;
    }
  }
`;
