export const SAVE_THE_DATE_WORDING = {
  overline: 'Save the date',
  replyPrompt: 'Invitation to follow from',
};
