/** Reports the first time that the page is visible. A prefetch or a background tab is not. */
export const OPENED_SCRIPT = `
function reportOpened() {
  const { dataset } = document.querySelector('main');
  if (document.hidden || !dataset.openedUrl) return;
  navigator.sendBeacon(dataset.openedUrl);
  delete dataset.openedUrl;
}
document.addEventListener('DOMContentLoaded', () => {
  document.addEventListener('visibilitychange', reportOpened);
  reportOpened();
});`;
