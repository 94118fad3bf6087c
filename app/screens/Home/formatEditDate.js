/** In the device's locale: the day and time for this year, the day and year for earlier ones. */
export function formatEditDate(isoTimestamp) {
  const date = new Date(isoTimestamp);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  return date.toLocaleString(undefined, {
    day: "numeric",
    month: "short",
    ...(isThisYear
      ? { hour: "numeric", minute: "2-digit" }
      : { year: "numeric" }),
  });
}
