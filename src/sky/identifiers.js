// How callsigns and registrations are told apart and compared.

export const HEX_ADDRESS = /^~?[0-9a-f]{6}$/;
export const TYPE_CODE = /^[A-Z0-9]{2,4}$/;
/** The feed's registrations are freer than typed ones. */
export const FEED_REGISTRATION = /^[A-Z0-9][A-Z0-9+. -]{1,11}$/;

/** The airline's ICAO code, or null. `CFGAB` is a Canadian registration, not Condor. */
export const airlineCodeOf = (callsign) =>
  callsign && /^[A-Z]{3}\d/.test(callsign) ? callsign.slice(0, 3) : null;

/** Registrations compare without case, spaces or hyphens of any kind. */
export const registrationKey = (registration) =>
  registration.toUpperCase().replace(/[\s\u2010-\u2015\u2212-]/g, "");
