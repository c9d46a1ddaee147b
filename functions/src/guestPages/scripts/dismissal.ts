/** Closes the calendar menu and the reply sheet in place, which keeps what the guest has typed. */
export const DISMISSAL_SCRIPT = `
function closeMenu() {
  document.querySelector('.menu')?.removeAttribute('open');
}
function closeSheet() {
  const input = document.querySelector('.sheet .choice :checked');
  if (!input) return;
  input.checked = false;
  input.focus();
}
document.addEventListener('click', (event) => {
  if (!event.target.closest('.menu summary')) closeMenu();
  if (!event.target.matches('.close, .close *, .sheet')) return;
  event.preventDefault();
  closeSheet();
});
document.addEventListener('keydown', (event) => {
  if (event.key !== 'Escape') return;
  closeMenu();
  closeSheet();
});`;
