/** Input limits that the app and the server both enforce. Lengths count UTF-16 code units. */
export const LIMITS = {
  nameLength: 60,
  /** Longer than `nameLength`, because merging duplicates joins their names. */
  recipientNameLength: 120,
  emailLength: 254,
  titleLength: 80,
  locationLength: 160,
  detailsLength: 1000,
  wordingLength: 60,
  sendNoteLength: 200,
  replyNoteLength: 500,
  guestsPerEvent: 500,
  /** Applies to adults and to kids separately. */
  headcountPerReply: 20,
  /** A follow-up's note, or a cancellation's. */
  hostMessageLength: 300,
  potluckItemsPerEvent: 50,
  potluckNameLength: 60,
  potluckQuantity: 99,
  pollsPerEvent: 10,
  pollQuestionLength: 120,
  pollOptionLength: 60,
  minPollOptions: 2,
  maxPollOptions: 6,
  postLength: 500,
  cardMessageLength: 500,
  recipientsPerCard: 50,
  favorites: 500,
  /** A pasted guest list, or a CSV file. */
  importLength: 1_000_000,
  questionsPerEvent: 3,
  questionLength: 100,
  /** Children's names, allergies, or the answer to a host's question. */
  answerLength: 200,
  giftLinksPerEvent: 3,
  urlLength: 500,
  giftNoteLength: 100,
  thankYouLineLength: 200,
} as const;

export const SIGN_IN_CODE = {
  digitCount: 6,
  lifetimeMinutes: 10,
  maxWrongAttempts: 5,
} as const;
