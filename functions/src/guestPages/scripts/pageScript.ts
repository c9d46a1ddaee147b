import { DISMISSAL_SCRIPT } from './dismissal';
import { OPENED_SCRIPT } from './opened';
import { STEPPER_SCRIPT } from './stepper';

/** Runs in the head, so it listens on the document. Every page works without it. */
export const PAGE_SCRIPT = STEPPER_SCRIPT + DISMISSAL_SCRIPT + OPENED_SCRIPT;
