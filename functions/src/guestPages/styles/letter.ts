import { css, DESKTOP_QUERY } from './css';

export const LETTER_STYLES = css`
  .letter {
    padding-top: 28px;
    padding-bottom: 32px;
    text-align: center;
  }
  .letter .prose {
    margin-top: 14px;
    font-size: 1.1875rem;
  }
  .signature {
    margin-top: 12px;
    color: var(--envelope);
    font: italic 2.5rem / 1.2 var(--script);
    font-synthesis: none;
  }
  .signature.long {
    font-size: 1.75rem;
  }
  .actions {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 10px;
    margin-top: 24px;
  }
  .actions .compact {
    margin: 0;
    padding: 0 22px;
  }
  @media ${DESKTOP_QUERY} {
    .letter {
      padding-top: 22vh;
    }
    .letter h1 {
      text-align: center;
    }
  }
`;
