import { getCalendars, getLocales } from 'expo-localization';

// The territories that Unicode CLDR lists as using US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Sizes in points. */
const PAPERS = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const getPaperSize = () =>
  LETTER_REGIONS.includes(getLocales()[0].regionCode) ? PAPERS.letter : PAPERS.a4;

export const uses24HourClock = getCalendars()[0].uses24hourClock ?? false;
