export const PRESSED_SCALE = 0.96;
export const PRESSED_OPACITY = 0.8;

export const DURATIONS_MS = {
  press: 120,
  entrance: 300,
  entranceStagger: 60,
  exit: 180,
  modalDismissal: 350,
  bar: 400,
  skeletonPulse: 800,
  toast: 6000,
};
