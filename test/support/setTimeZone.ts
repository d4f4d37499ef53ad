declare const setProcessTimeZone: (timeZone: string) => void;

/** Sets an IANA zone until the test file ends. The file must run in TimeZoneEnvironment. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
