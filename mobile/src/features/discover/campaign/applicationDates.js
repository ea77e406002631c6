import { getEarlierDate, getLaterDate } from '../../../lib';

/** Returns the dates that can be proposed: the campaign's window from `today` on. */
export function getAllowedDates(campaign, today) {
  return { minDate: getLaterDate(campaign.startDate, today), maxDate: campaign.endDate };
}

/** Returns the part of `trip` inside the allowed dates, or nulls without a trip. */
export function getProposedDates(trip, { minDate, maxDate }) {
  if (!trip) return { proposedStart: null, proposedEnd: null };
  return {
    proposedStart: getLaterDate(trip.startDate, minDate),
    proposedEnd: getEarlierDate(trip.endDate, maxDate),
  };
}
