import Constants from 'expo-constants';

/** A production build has all three. `supportUrl` is a tel: link or a LINE chat. */
type Links = Partial<Record<'privacyUrl' | 'termsUrl' | 'supportUrl', string>>;

export const appVersion: string = Constants.expoConfig?.version ?? '';
export const links: Links = Constants.expoConfig?.extra?.links ?? {};
/** Names the record schemas that this build has. */
export const schemaDigest: string = Constants.expoConfig?.extra?.schemaDigest;
