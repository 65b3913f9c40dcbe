// Formats ISO 8601 timestamps for users, in the phone's time zone.

import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { parseISO } from 'date-fns/parseISO'

const MAX_CLOCK_SKEW_MINUTES = 5

export function formatDate (timestamp) {
  return format(parseISO(timestamp), 'd MMM yyyy')
}

export function formatDateTime (timestamp) {
  return format(parseISO(timestamp), 'd MMM yyyy, HH:mm')
}

/** Returns the shortest unambiguous form: a time today, a day this year, or a full date. */
export function formatShortTimestamp (timestamp) {
  if (isToday(timestamp)) return format(timestamp, 'HH:mm')
  return isThisYear(timestamp) ? format(timestamp, 'd MMM') : formatDate(timestamp)
}

export function formatTimeAgo (timestamp) {
  if (differenceInMinutes(timestamp, Date.now()) > MAX_CLOCK_SKEW_MINUTES) return 'ahead of this phone’s clock'
  return `${formatDistanceToNow(timestamp)} ago`
}
