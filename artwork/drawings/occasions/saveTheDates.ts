import type { Occasion } from '@/artwork/engine/occasion';
import { INVITATIONS } from './invitations';

function createSaveTheDate(invitation: Occasion): Occasion {
  return {
    ...invitation,
    kind: 'saveTheDate',
    wording: { overline: 'Save the date', replyPrompt: 'Invitation to follow from' },
  };
}

export const SAVE_THE_DATES = {
  wedding: createSaveTheDate(INVITATIONS.wedding),
  childBirthday: createSaveTheDate(INVITATIONS.childBirthday),
  firstBirthday: createSaveTheDate(INVITATIONS.firstBirthday),
  teenBirthday: createSaveTheDate(INVITATIONS.teenBirthday),
  adultBirthday: createSaveTheDate(INVITATIONS.adultBirthday),
  babyShower: createSaveTheDate(INVITATIONS.babyShower),
  graduation: createSaveTheDate(INVITATIONS.graduation),
  gathering: createSaveTheDate(INVITATIONS.gathering),
} satisfies Record<string, Occasion>;
