import { css, DESKTOP_QUERY, PHONE_QUERY } from './css';

export const REPLY_STYLES = css`
  #reply {
    min-height: 154px;
    padding: 14px 0 22px;
    /* Navigating to the fragment scrolls only if the section would be off screen. */
    scroll-margin-top: calc(100svh - 180px);
  }
  #reply.refused {
    scroll-margin-top: 0;
  }
  .request {
    text-align: center;
  }
  .close,
  .sheet:not(:has(.choice :checked, .alert)) .fields,
  .sheet:has(.choice :checked, .alert) .request {
    display: none;
  }
  .allergies .field {
    margin-bottom: 0;
  }
  .supervision legend {
    font: inherit;
    font-size: 0.875rem;
    text-align: left;
  }
  .options {
    display: flex;
    flex-wrap: wrap;
    column-gap: 24px;
  }
  .supervision .field {
    margin: 0;
  }
  .supervision:not(:has([value='dropOff']:checked, [aria-invalid])) .field {
    display: none;
  }
  .panel {
    padding: 12px 16px 2px;
    border-radius: 16px;
    background: var(--tint);
  }
  .panel > .button {
    margin: 14px 0;
  }
  .panel > .alert {
    margin: 10px 0 0;
  }
  .panel summary,
  .tool summary {
    font-size: 0.875rem;
    font-weight: 600;
    line-height: 44px;
  }
  .panel form {
    padding-bottom: 14px;
  }
  .panel .stepper button {
    background: var(--paper);
  }
  .badge {
    display: grid;
    flex: none;
    place-items: center;
    align-self: start;
    width: 40px;
    height: 40px;
    margin-top: 6px;
    border-radius: 50%;
    background: var(--envelope);
  }
  .badge .icon {
    stroke: #fff;
    stroke-width: 2.2;
  }
  .quote {
    margin-top: 10px;
    padding: 10px 12px;
    border-radius: 12px;
    background: var(--paper);
    font-size: 0.875rem;
  }
  dt {
    color: var(--muted);
  }
  dd {
    font-weight: 600;
  }
  dd + dt {
    margin-top: 6px;
  }
  @media ${PHONE_QUERY} {
    /* Choosing an answer turns the form into a bottom sheet. */
    .sheet:has(.choice :checked) {
      position: fixed;
      z-index: 2;
      inset: 0;
      display: flex;
      background: #0005;
    }
    .sheet:has(.choice :checked) form {
      position: relative;
      width: 100%;
      max-width: 560px;
      max-height: 100%;
      margin: auto auto 0;
      padding: 22px 20px;
      overflow: auto;
      overscroll-behavior: contain;
      scroll-padding-bottom: 88px;
      border-radius: 22px 22px 0 0;
      background: var(--paper);
    }
    .sheet:has(.choice :checked) form > fieldset legend {
      padding: 0 30px;
    }
    /* A lower viewport, as with an open keyboard, has no room for a sticky button. */
    @media (min-height: 520px) {
      .sheet:has(.choice :checked) .primary {
        position: sticky;
        bottom: 0;
        box-shadow: 0 14px 0 24px var(--paper);
      }
    }
    .sheet:has(.choice :checked) .alert {
      margin-right: 36px;
    }
    .sheet:has(.choice :checked) .close {
      position: absolute;
      top: 12px;
      right: 10px;
      display: grid;
      place-items: center;
      width: 44px;
      height: 44px;
    }
  }
  @media ${DESKTOP_QUERY} {
    #reply {
      padding: 26px 0;
    }
    .request {
      text-align: left;
    }
  }
`;
