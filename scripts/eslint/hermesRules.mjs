const MISSING_API_MESSAGE =
  'Hermes does not implement this API, and Jest on Node would not notice.';
const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const BROWSER_GLOBALS = ['crypto', 'document', 'localStorage', 'location', 'navigator', 'window'];

/** Rules for code that runs on the phone. */
export const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      ...MISSING_INTL_APIS.map((property) => ({ object: 'Intl', property })),
    ].map((restriction) => ({ ...restriction, message: MISSING_API_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'JSXElement:not([openingElement.name.name=/^(Text|Span)$/]) > JSXExpressionContainer > Literal[value=" "]',
      message: 'A string outside <Text> crashes on a phone.',
    },
  ],
  'no-restricted-globals': [
    'error',
    { name: '__DEV__', message: 'Pass development behaviour in from the entry in dev/.' },
    ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Browser APIs belong in dev/preview/.' })),
  ],
};
