// Regions whose laboratories mostly print molar units. Elsewhere, mass units are more common.
const SI_UNIT_REGIONS =
  'AU BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RS RU SE SG SI SK UA ZA'.split(
    ' ',
  );
const LETTER_PAPER_REGIONS = 'CA CL CO MX PH PR US VE'.split(' ');

/** The initial settings for `region`, an ISO 3166-1 alpha-2 code or null. */
export function getRegionDefaults(region) {
  return {
    unitSystem: SI_UNIT_REGIONS.includes(region) ? 'si' : 'conventional',
    paperSize: LETTER_PAPER_REGIONS.includes(region) ? 'letter' : 'a4',
  };
}
