import { css } from './css';

export const FORM_STYLES = css`
  .button {
    display: grid;
    place-items: center;
    width: 100%;
    min-height: 50px;
    border: 1px solid var(--envelope);
    border-radius: 25px;
    background: var(--paper);
    color: var(--envelope);
    font-weight: 600;
    text-decoration: none;
  }
  .primary,
  .choice :checked + span {
    background: var(--envelope);
    color: #fff;
  }
  .compact {
    flex: none;
    width: auto;
    min-width: 104px;
    min-height: 44px;
    margin-left: auto;
    padding: 0 16px;
    font-size: 0.875rem;
  }
  @media (hover: hover) {
    .button:hover,
    .choice:hover span {
      box-shadow: 0 0 0 3px var(--border);
    }
  }
  legend {
    width: 100%;
    font-size: 1.1875rem;
    text-align: center;
    text-wrap: balance;
  }
  .choices {
    display: grid;
    grid-template-columns: 1.7fr 1fr 1fr;
    gap: 8px;
    margin: 10px 0 8px;
    white-space: nowrap;
  }
  .choice {
    position: relative;
    min-width: 4.25rem;
  }
  .choice input {
    position: absolute;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
  .choices:not(:has(:checked)) [value='yes'] + span {
    border-width: 2px;
    background: var(--tint);
  }
  .reply-form:has([value='no']:checked) .headcounts,
  :root:not(.scripted) .stepper button {
    display: none;
  }
  .stepper {
    gap: 2px;
  }
  .stepper button {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    padding: 0;
    border: 0;
    border-radius: 50%;
    background: var(--tint);
  }
  .stepper input,
  .field input,
  textarea {
    border: 1px solid #85857e;
    border-radius: 12px;
    background: #fff;
  }
  .stepper input {
    width: 3.25rem;
    height: 44px;
    font-size: 1.125rem;
    font-weight: 600;
    text-align: center;
  }
  .scripted .stepper input:not([aria-invalid]) {
    border: 0;
    background: none;
  }
  .field {
    margin: 10px 0 16px;
  }
  .field > label {
    font-size: 0.875rem;
  }
  .field > small,
  .field > .field-error {
    margin-top: 4px;
  }
  .field > .compact {
    margin-top: 12px;
  }
  [type='checkbox'],
  .row [type='radio'] {
    flex: none;
    width: 20px;
    height: 20px;
    accent-color: var(--envelope);
  }
  .field > input,
  textarea {
    display: block;
    width: 100%;
    margin-top: 4px;
    padding: 10px 12px;
    resize: vertical;
  }
  form [aria-invalid] {
    border-color: var(--error);
  }
  .field-error,
  .alert {
    color: var(--error);
    font-size: 0.875rem;
  }
  .alert {
    margin-bottom: 12px;
    padding: 10px 12px;
    border-radius: 12px;
    background: #fde8e9;
  }
`;
