import { css } from './css';

export const TOOL_STYLES = css`
  .tool {
    content-visibility: auto;
    contain-intrinsic-size: auto 420px;
    margin: 0 -12px;
    padding-inline: 12px;
    /* Containment clips at the padding edge, so the section is wider than its visible border. */
    border-image: linear-gradient(90deg, #0000 12px, var(--border) 0 calc(100% - 12px), #0000 0) 1;
  }
  .tool form,
  #post-form {
    scroll-margin-top: 40vh;
  }
  .tool .poll {
    scroll-margin-top: 15vh;
  }

  .item {
    flex-wrap: wrap;
    gap: 8px;
    margin: 6px -10px 0;
    padding: 6px 10px;
    border-radius: 16px;
  }
  .item > div {
    min-width: 9rem;
  }
  .controls {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-left: auto;
  }
  .own .controls .compact {
    min-width: 0;
  }
  .item.own {
    padding-block: 10px;
    background: var(--tint);
  }
  .item .row {
    gap: 6px;
  }
  select {
    flex: none;
    min-width: 52px;
    height: 44px;
    padding: 0 6px;
    border: 1px solid #85857e;
    border-radius: 12px;
    background: #fff;
    color: inherit;
    font: inherit;
  }
  .poll + .poll {
    margin-top: 22px;
  }
  .poll legend {
    font-size: 1.375rem;
    text-align: left;
  }
  .poll .compact,
  #post-form {
    margin-top: 12px;
  }
  .option {
    position: relative;
    z-index: 0;
    margin-top: 8px;
    padding: 6px 14px;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 12px;
  }
  .option:has(:checked) {
    border-color: var(--envelope);
  }
  .option svg {
    position: absolute;
    z-index: -1;
    inset: 0;
    width: 100%;
    height: 100%;
    fill: var(--tint);
  }

  .option small {
    flex: none;
  }
  .post {
    display: flex;
    gap: 12px;
    margin: 14px 0;
  }
  .post time {
    display: inline-block;
  }
  .post p {
    white-space: pre-line;
    unicode-bidi: plaintext;
  }
  .avatar {
    display: grid;
    flex: none;
    place-items: center;
    width: 38px;
    height: 38px;
    border-radius: 50%;
    background: var(--liner);
    color: var(--envelope);
    font-size: 0.875rem;
    font-weight: 600;
  }
  .avatar.host,
  .avatars :nth-child(even) {
    background: var(--envelope);
    color: #fff;
  }
  .avatars {
    display: flex;
    margin-top: 12px;
    white-space: nowrap;
  }
  .avatars .avatar {
    width: 42px;
    height: 42px;
    margin-right: -8px;
    border: 2px solid var(--paper);
  }
  .attendees {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  .attendees li {
    padding: 5px 14px;
    border-radius: 18px;
    background: var(--tint);
  }
  .gift {
    margin-top: 12px;
    padding: 4px 16px;
    border-radius: 16px;
    background: var(--tint);
    text-decoration: none;
  }
  .changes {
    margin-bottom: 16px;
    padding: 12px 16px;
    border-left: 4px solid var(--accent);
    border-radius: 4px 16px 16px 4px;
    background: var(--liner);
    font-size: 0.9375rem;
  }
  .changes p {
    margin-top: 6px;
  }
  .pinned {
    position: fixed;
    z-index: 3;
    inset: 12px 12px auto;
    max-width: 520px;
    margin: auto;
    box-shadow: 0 8px 24px #0004;
  }
`;
