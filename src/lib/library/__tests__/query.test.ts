import { searchEntries, sortEntries } from "../query";

const buildEntries = (titles) =>
  titles.map((title, index) => ({
    title,
    createdAt: `2026-01-0${9 - index}T00:00:00.000Z`,
    updatedAt: `2026-02-0${1 + index}T00:00:00.000Z`,
  }));
const listTitles = (entries) => entries.map((entry) => entry.title);

test.each([
  ["ETUDE", "Étude in E"],
  ["étude", "Etude in E"],
  ["smorrebrod", "Smørrebrød"],
  ["don't", "Don’t Look Back"],
  ["  blues  slow ", "Slow Blues"],
  ["кино", "Кино"],
  ["(live", "Riff (live)"],
])("the query %j finds %j", (query, title) => {
  expect(listTitles(searchEntries(buildEntries([title, "Other"]), query))).toEqual([title]);
});

test.each([
  ["title", ["Éclair", "riff 2", "Riff 10"]],
  ["edited", ["riff 2", "Éclair", "Riff 10"]],
  ["created", ["Riff 10", "Éclair", "riff 2"]],
])("sorting by %s", (order, expected) => {
  const entries = buildEntries(["Riff 10", "Éclair", "riff 2"]);
  expect(listTitles(sortEntries(entries, order))).toEqual(expected);
});
