/** Words that give a sentence its meaning, in folded form. */

/** Link a test to its measured value: "her AMH was 4.6". */
export const REPORTING_TERMS = `was, were, came back, measured, showed, shows, revealed, returned,
  risen to, fallen to, rose to, fell to, betrug, betragt, lag, liegt, war, ergab, zeigte, etait,
  etaient, montre, retrouve, fue, fueron, era, mostro, presenta`;

/** Tie a sentence to the member. */
export const PERSONAL_TERMS = `her, his, your, she, he, results, ihr, ihre, sein, seine, votre, vos,
  son, sa, ses, su, sus`;

/** Mark a general statement, a threshold or a target. */
export const COMMENTARY_TERMS = `may, can, could, should, would, will, must, if, unless, when, until,
  suggests, suggest, suggestive, indicates, indicate, indicative, supports, predicts, implies, reflects, consistent, considered,
  defined, defines, diagnostic, associated, recommended, recommends, recommend, target, goal, aim,
  ideally, prefer, usually, typically, generally, often, median, average, threshold, cut off,
  corresponds, equivalent, patients, women, men, people, individuals, studies, study, guideline,
  guidelines, example, kann, konnen, sollte, sollten, spricht, gilt, ziel, zielwert, peut, doit,
  traduit, evoque, indique, objectif, cible, puede, debe, sugiere, indica, objetivo, considera`;

/** Mark a value from an earlier test. */
export const HISTORY_TERMS = `previous, previously, prior, earlier, last year, last time, ago, had been,
  originally, initially, formerly, vorwert, zuvor, damals, vorjahr, letztes jahr, precedemment,
  precedent, anterieur, an dernier, annee derniere, anterior, previo, previa, ano pasado`;

export const PRESENT_TERMS = `now, today, current, currently, this time, latest, recent, repeat, jetzt,
  aktuell[a-z]*, maintenant, actuel[a-z]*, ahora, actual[a-z]*`;

/** Precede the name of a test whose reference limit follows. */
export const LIMIT_TERMS = `(?:limit|reference value|minimum|maximum) (?:for|of), ^(?:an? )?(?:normal|optimal),
  grenzwert, seuil, limite`;

/** Directly precede a value that is not the current result: "down from 6.8". */
export const COMPARISON_TERMS = `from, by, than, versus, vs, compared with, compared to, against, von,
  gegenuber, contre, frente a, desde`;

/** Directly precede a newer value of the test just named: "and is now 450". */
export const UPDATE_TERMS = `(?:and|but|it|this) (?:is|was|has|had) (?:now|currently), (?:and|but) now, ^now,
  (?:yours|hers|his) (?:is|was), on repeat, (?:and|but|it|this) (?:has )?(?:since |now )?(?:risen|fallen|improved|dropped), jetzt,
  aktuell, maintenant, actuellement, ahora, actualmente`;

/** Occur in sentences but not in the names of tests. */
export const CLAUSE_TERMS = `is, are, be, been, has, have, had, this, these, that, which, it, we, you,
  they, please, but, does, ist, sind, wird, werden, wurde, wir, sie, eine, einer, est, sont, nous,
  vous, une, cette, qui, es, esta, una, que`;

export const CONNECTING_TERMS = `the, a, an, of, in, on, at, to, for, with, and, or, as, by, from,
  der, die, das, und, mit, bei, von, im, fur, le, la, les, un, de, du, des, et, en, avec, pour, el,
  los, las, del, y, con, por, para`;
