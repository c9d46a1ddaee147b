import { LIMITS } from '@/domain/limits';

/**
 * Shows the buttons beside each headcount, and announces the new value to screen readers.
 * Typing in `childNames` raises a `kids` count of 0 to 1.
 */
export const STEPPER_SCRIPT = `
document.documentElement.classList.add('scripted');
document.addEventListener('click', (event) => {
  const button = event.target.closest('[data-step]');
  if (!button) return;
  const input = button.parentNode.querySelector('input');
  const count = (parseInt(input.value) || 0) + Number(button.dataset.step);
  input.value = Math.min(Math.max(count, 0), ${LIMITS.headcountPerReply});
  button.parentNode.querySelector('[aria-live]').textContent = input.value;
});
document.addEventListener('input', ({ target }) => {
  if (target.name === 'childNames' && !Number(target.form.kids.value)) target.form.kids.value = 1;
});`;
