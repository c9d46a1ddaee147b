import type { DesignDocument } from '@/domain/design';
import type { Theme } from '@/functions/src/guestPages/theme';
import { ANIMATION_STYLES } from './animation';
import { BASE_STYLES } from './base';
import { CONTENT_STYLES } from './content';
import { FORM_STYLES } from './form';
import { LETTER_STYLES } from './letter';
import { REPLY_STYLES } from './reply';
import { STAGE_STYLES } from './stage';
import { TOOL_STYLES } from './tools';

/** Maps `envelopeDark` to `--envelope-dark`. */
function toCustomProperty(name: string): string {
  return `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
}

export function createStylesheet(theme: Theme, pageStyles: string): string {
  const declarations = Object.entries(theme).map(
    ([name, color]) => `${toCustomProperty(name)}:${color}`,
  );
  return `:root{${declarations.join(';')}}${BASE_STYLES}${FORM_STYLES}${pageStyles}`;
}

function createStageStyles({ placeholderUri }: DesignDocument): string {
  return `${STAGE_STYLES}${ANIMATION_STYLES}${CONTENT_STYLES}.card{background-image:url(${placeholderUri})}`;
}

export function createInvitationStyles(design: DesignDocument): string {
  return createStageStyles(design) + REPLY_STYLES + TOOL_STYLES;
}

export function createCardPageStyles(design: DesignDocument): string {
  return createStageStyles(design) + LETTER_STYLES;
}
