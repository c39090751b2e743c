import dayjs from 'dayjs';

/** Example: "8 Jan 2027", in the device's time zone. */
export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY');
}
