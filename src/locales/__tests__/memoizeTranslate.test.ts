import { createInstance } from "i18next";
import { memoizeTranslate } from "../memoizeTranslate";

const translation = { fret: "Fret {{fret}}" };
const createTranslate = () =>
  createInstance().init({
    lng: "en",
    resources: { en: { translation } },
    showSupportNotice: false,
  });

test("different options give different texts", async () => {
  const translate = memoizeTranslate(await createTranslate());
  expect([3, 5, 3].map((fret) => translate("fret", { fret }))).toEqual([
    "Fret 3",
    "Fret 5",
    "Fret 3",
  ]);
});

test("a repeated call does not reach i18next", async () => {
  const i18nextTranslate = jest.fn(await createTranslate());
  const translate = memoizeTranslate(i18nextTranslate);
  translate("fret", { fret: 3 });
  translate("fret", { fret: 3 });
  expect(i18nextTranslate).toHaveBeenCalledTimes(1);
});
