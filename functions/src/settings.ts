import { z } from 'zod';
import { isPhoneCountry } from '@/domain/contactChannels';

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

const addressTemplateSchema = z
  .string()
  .refine(
    (template) => template === '' || /^\S*\{digits\}\S*@\S+$/.test(template),
    'Invalid input: expected an address such as {digits}@sms.example.com',
  );

const countrySchema = z
  .string()
  .refine(isPhoneCountry, 'Invalid input: expected an ISO 3166 code such as US or GB');

const APP_STORE_CREDENTIAL_NAMES = [
  'APP_STORE_APP_ID',
  'APP_STORE_ISSUER_ID',
  'APP_STORE_KEY_ID',
  'APP_STORE_PRIVATE_KEY',
] as const;

const settingsSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    SIGN_IN_CODE_KEY: z.string().min(32),
    MAIL_FROM_ADDRESS: z.email(),
    BOUNCE_ADDRESS: z.email().or(z.literal('')).default(''),
    /** It is read only if `BOUNCE_ADDRESS` is set, because a secret cannot be empty. */
    BOUNCE_IMAP_URL: z.string().default(''),
    GUEST_PAGE_URL: baseUrlSchema,
    CATALOGUE_URL: baseUrlSchema,
    PHOTOS_URL: baseUrlSchema,
    SMS_ADDRESS_TEMPLATE: addressTemplateSchema.default(''),
    SMS_SUBJECT: z.string().default(''),
    SMS_COUNTRIES: z
      .string()
      .default('US,CA')
      .transform((list) =>
        list
          .toUpperCase()
          .split(/[\s,;]+/)
          .filter(Boolean),
      )
      .pipe(z.array(countrySchema)),
    APP_STORE_BUNDLE_ID: z.string().default(''),
    APP_STORE_APP_ID: z.string().regex(/^\d*$/).default(''),
    APP_STORE_ISSUER_ID: z.string().default(''),
    APP_STORE_KEY_ID: z.string().default(''),
    APP_STORE_PRIVATE_KEY: z.string().default(''),
    GOOGLE_PLAY_PACKAGE_NAME: z.string().default(''),
    OPERATOR_NAME: z.string().min(1),
    OPERATOR_ADDRESS: z.string().min(1),
    OPERATOR_JURISDICTION: z.string().min(1),
    SUPPORT_EMAIL: z.email(),
  })
  .refine(
    ({ BOUNCE_ADDRESS, BOUNCE_IMAP_URL }) =>
      !BOUNCE_ADDRESS || /^imaps?:\/\//.test(BOUNCE_IMAP_URL),
    {
      path: ['BOUNCE_IMAP_URL'],
      error: 'Invalid input: expected an imaps:// URL, since BOUNCE_ADDRESS is set',
    },
  )
  .superRefine((settings, context) => {
    if (!settings.APP_STORE_BUNDLE_ID) return;
    for (const name of APP_STORE_CREDENTIAL_NAMES) {
      if (!settings[name])
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'Invalid input: expected a value, since APP_STORE_BUNDLE_ID is set',
        });
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

/** The settings that are kept in Secret Manager instead of `functions/.env`. */
export const SECRET_NAMES: (keyof Settings)[] = [
  'SMTP_URL',
  'SIGN_IN_CODE_KEY',
  'BOUNCE_IMAP_URL',
  'APP_STORE_PRIVATE_KEY',
];

export function parseSettings(variables: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(variables);
  if (!result.success)
    throw new Error(`Invalid server settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
