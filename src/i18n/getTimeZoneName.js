/** Places whose name differs from the last part of their zone's ID. */
const ENGLISH_NAMES = {
  Calcutta: 'Kolkata',
  Canary: 'Canary Islands',
  Kiev: 'Kyiv',
  Saigon: 'Ho Chi Minh City',
  Sao_Paulo: 'São Paulo',
};

const SPANISH_NAMES = {
  Amsterdam: 'Ámsterdam',
  Asuncion: 'Asunción',
  Athens: 'Atenas',
  Belgrade: 'Belgrado',
  Berlin: 'Berlín',
  Bogota: 'Bogotá',
  Brussels: 'Bruselas',
  Bucharest: 'Bucarest',
  Cairo: 'El Cairo',
  Calcutta: 'Calcuta',
  Canary: 'Canarias',
  Copenhagen: 'Copenhague',
  Dubai: 'Dubái',
  Dublin: 'Dublín',
  Havana: 'La Habana',
  Istanbul: 'Estambul',
  Jerusalem: 'Jerusalén',
  Johannesburg: 'Johannesburgo',
  Kiev: 'Kiev',
  Lisbon: 'Lisboa',
  Ljubljana: 'Liubliana',
  London: 'Londres',
  Los_Angeles: 'Los Ángeles',
  Luxembourg: 'Luxemburgo',
  Mexico_City: 'Ciudad de México',
  Monaco: 'Mónaco',
  Moscow: 'Moscú',
  New_York: 'Nueva York',
  Panama: 'Panamá',
  Paris: 'París',
  Prague: 'Praga',
  Reykjavik: 'Reikiavik',
  Rome: 'Roma',
  Saigon: 'Ciudad Ho Chi Minh',
  Seoul: 'Seúl',
  Shanghai: 'Shanghái',
  Singapore: 'Singapur',
  Sofia: 'Sofía',
  Stockholm: 'Estocolmo',
  Sydney: 'Sídney',
  Tallinn: 'Tallin',
  Tokyo: 'Tokio',
  Vienna: 'Viena',
  Warsaw: 'Varsovia',
  Zurich: 'Zúrich',
};

const NAMES_BY_LOCALE = { en: ENGLISH_NAMES, es: { ...ENGLISH_NAMES, ...SPANISH_NAMES } };

/** Returns the city of an IANA `timeZone`, such as "Lisboa" for `Europe/Lisbon` in Spanish. */
export function getTimeZoneName(timeZone, locale) {
  const city = timeZone.split('/').at(-1);
  return NAMES_BY_LOCALE[locale][city] ?? city.replace(/_/g, ' ');
}
