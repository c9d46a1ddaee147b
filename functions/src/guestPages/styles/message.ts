import { css } from './css';

export const MESSAGE_STYLES = css`
  body {
    align-items: center;
    justify-content: center;
    padding: 56px 16px 32px;
    background: var(--texture), radial-gradient(circle at 30% 15%, #fff, var(--backdrop) 85%);
  }
  main {
    display: grid;
    gap: 14px;
    width: 100%;
    max-width: 420px;
    padding: 0 24px 28px;
    border-radius: 24px;
    background: var(--paper);
    box-shadow: 0 8px 28px #3e1d732e;
  }
  .seal {
    display: grid;
    place-items: center;
    width: 76px;
    height: 76px;
    margin: -38px auto 4px;
    border: 4px solid var(--paper);
    border-radius: 50%;
    background: linear-gradient(135deg, var(--envelope-light), var(--envelope-dark));
  }
  .description {
    margin-bottom: 6px;
    color: var(--muted);
    text-align: center;
  }
  .steps {
    display: grid;
    gap: 12px;
  }
  .steps .field {
    margin: 0;
  }
  .steps li {
    margin-top: 8px;
  }
  .steps .row {
    margin-top: 8px;
  }
  .row:has(:checked) + .notice {
    display: none;
  }
  .notice {
    padding: 12px 14px;
    border-radius: 16px;
    background: #ffefd4;
    font-size: 0.875rem;
  }
  .destructive {
    border-color: var(--error);
    background: var(--error);
  }
  .link {
    justify-self: center;
    margin: -6px 0 -12px;
  }
  footer {
    margin-top: 20px;
    color: var(--envelope-dark);
    font-weight: 700;
  }
`;
