export const region = { code: 'US' };

export const library = {
  getLocales: () => [{ regionCode: region.code }],
  getCalendars: () => [{ uses24hourClock: false }],
};
