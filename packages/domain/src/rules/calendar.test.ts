import { beforeEach, describe, expect, it, vi } from "vitest";

import { addCalendarMonths, countDaysBetween, formatCalendarDate, getCalendarDate, getStartOfDay } from "./calendar";

describe.each(["Europe/Rome", "America/Los_Angeles", "Pacific/Auckland"])("on a device in %s", (deviceTimeZone) => {
  beforeEach(() => {
    vi.stubEnv("TZ", deviceTimeZone);
  });

  it.each([0, 23])("reads 30 June picked at hour %i as 30 June", (hour) => {
    expect(formatCalendarDate(new Date(2027, 5, 30, hour))).toBe("2027-06-30");
  });

  it("clamps three months from 31 January to 30 April", () => {
    expect(addCalendarMonths("2027-01-31", 3)).toBe("2027-04-30");
  });

  it("returns to the anchor day after a short month", () => {
    expect(addCalendarMonths("2027-02-28", 1, 31)).toBe("2027-03-31");
  });

  it("counts whole days across daylight saving changes", () => {
    expect(countDaysBetween("2027-03-01", "2027-04-10")).toBe(40);
  });

  it.each([
    ["2027-06-30T21:59:59Z", "2027-06-30"],
    ["2027-06-30T22:00:00Z", "2027-07-01"],
  ])("places %s on %s in Rome", (instant, expectedDate) => {
    expect(getCalendarDate(instant, "Europe/Rome")).toBe(expectedDate);
  });

  it("starts a winter day in Rome at 23:00 UTC", () => {
    expect(getStartOfDay("2027-01-15", "Europe/Rome")).toBe("2027-01-14T23:00:00.000Z");
  });
});
