import { getLocales } from 'expo-localization';

/** The country in which a phone number typed without its code is taken to be. */
export function phoneRegion(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}
