import { z } from 'zod';
import { phoneSchema } from '../domain/riders/phone';
import { tidyTyped } from '../domain/typed-text';

type Environment = Record<string, string | undefined>;

interface Setting {
  name: string;
  /** Where the text needs reading: what the app is given, and what to tell someone whose text gives nothing. */
  form?: { read: (typed: string) => string | undefined; expected: string };
}

const httpsUrl = z.url({ protocol: /^https$/, hostname: z.regexes.domain, normalize: true });

function readPage(typed: string): string | undefined {
  const hasNoScheme = /^[\w.-]+(\/|$)/.test(typed);
  return httpsUrl.safeParse(hasNoScheme ? `https://${typed}` : typed).data;
}

function readContact(typed: string): string | undefined {
  const text = tidyTyped(typed).replace(/^tel: ?/i, '');
  if (/^@[\w.-]+$/.test(text)) return `https://line.me/R/ti/p/${encodeURIComponent(text)}`;
  // Thai call centres have four-digit numbers, which have no international form.
  const phone = /^1\d{3}$/.test(text) ? text : phoneSchema.safeParse(text).data;
  return phone ? `tel:${phone}` : readPage(typed);
}

const PAGE = { read: readPage, expected: 'an https address' };
const CONTACT = { read: readContact, expected: 'a phone number, a LINE id such as @paitor, or an https link' };

const FIREBASE = {
  apiKey: { name: 'EXPO_PUBLIC_FIREBASE_API_KEY' },
  projectId: { name: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID' },
  appId: { name: 'EXPO_PUBLIC_FIREBASE_APP_ID' },
};

const LINKS = {
  privacyUrl: { name: 'EXPO_PUBLIC_PRIVACY_URL', form: PAGE },
  termsUrl: { name: 'EXPO_PUBLIC_TERMS_URL', form: PAGE },
  supportUrl: { name: 'EXPO_PUBLIC_SUPPORT_CONTACT', form: CONTACT },
};

function readSetting({ name, form }: Setting, env: Environment): string | undefined {
  const typed = env[name]?.trim();
  if (!typed) return undefined;
  return form ? form.read(typed) : typed;
}

function readGroup(group: Record<string, Setting>, env: Environment): Environment {
  return Object.fromEntries(Object.entries(group).map(([key, setting]) => [key, readSetting(setting, env)]));
}

/** Never throws, because EAS loads the app config once before it has any settings. */
export function readSettings(env: Environment): { firebase: Environment; links: Environment } {
  return { firebase: readGroup(FIREBASE, env), links: readGroup(LINKS, env) };
}

/** Names each setting that is missing or unreadable. A development bundle can do without the links. */
export function requireSettings(env: Environment, isDevelopment: boolean): void {
  const required: Setting[] = Object.values(isDevelopment ? FIREBASE : { ...FIREBASE, ...LINKS });
  const problems = required
    .filter((setting) => readSetting(setting, env) === undefined)
    .map(({ name, form }) => (form && env[name]?.trim() ? `${name} must be ${form.expected}` : `${name} is missing`));
  if (problems.length > 0) throw new Error(`Build settings: ${problems.join('; ')}. See .env.example.`);
}
